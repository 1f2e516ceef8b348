import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MISSING_VALUE } from '../../i18n/formatters';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

type Props = {
  title: string;
  /** Null shows "—". */
  children: ReactNode;
};

export function DetailSection({ title, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="sectionTitle">
        {title}
      </AppText>
      {children ?? (
        <View accessible role="group" aria-label={t('common.notAvailable')}>
          <AppText>{MISSING_VALUE}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.md },
});
