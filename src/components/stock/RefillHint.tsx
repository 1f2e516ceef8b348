import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { SPACING } from '../../theme/tokens';
import { TEXT_STYLES } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { InfoIcon } from '../ui/icons';

type Props = {
  currentQuantity: number;
  /** Null while the typed text is invalid. */
  newQuantity: number | null;
};

/** Says that the typed quantity is invalid, or lower than the current one. */
export function RefillHint({ currentQuantity, newQuantity }: Props): ReactNode {
  const { t } = useTranslation();
  const isLower = newQuantity !== null && newQuantity < currentQuantity;
  const warning = isLower
    ? t('refill.lowersQuantity', { currentQuantity, newQuantity })
    : undefined;
  useAnnouncement(warning);
  return (
    <View style={styles.hint}>
      {newQuantity === null && (
        <FieldError message={t('customBeer.errors.quantityInvalid')} />
      )}
      {warning && (
        <>
          <Icon icon={InfoIcon} color="onSurfaceVariant" size="medium" />
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            style={styles.text}
          >
            {warning}
          </AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps its height without a message, so that the buttons above do not move.
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TEXT_STYLES.caption.lineHeight,
  },
  text: { flexShrink: 1 },
});
