import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from './AppText';
import { BeerCount } from '../beer/BeerCount';
import { ArrowLeftIcon } from './icons';
import { RoundButton } from './RoundButton';

type Props = {
  title: string;
  /** Adds a Back button, and makes the title smaller. */
  onBack?: () => void;
  /** Left out where the title needs the room. */
  beerCount?: number | null;
  /** Shown at the end of the bar. */
  children?: ReactNode;
};

export function TitleBar({
  title,
  onBack,
  beerCount = null,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isVeryNarrow } = useScreenLayout();
  return (
    <View style={styles.bar}>
      {onBack && (
        <RoundButton
          icon={ArrowLeftIcon}
          label={t('common.back')}
          onPress={() => onBack()}
        />
      )}
      <AppText
        role="heading"
        variant={onBack ? 'sectionTitle' : 'screenTitle'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </AppText>
      {!isVeryNarrow && <BeerCount count={beerCount} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET,
  },
  title: { flex: 1 },
});
