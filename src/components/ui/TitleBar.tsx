import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { ArrowLeftIcon } from './icons';
import { RoundButton } from './RoundButton';

type Props = {
  title: string;
  /** Adds a Back button, and makes the title smaller. */
  onBack?: () => void;
  /** Follows the title, except on a very narrow screen. */
  caption?: ReactNode;
  /** Shown at the end of the bar. */
  children?: ReactNode;
};

export function TitleBar({
  title,
  onBack,
  caption,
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
          isSingleAction
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        variant={onBack ? 'sectionTitle' : 'screenTitle'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE.largeHeading}
        style={styles.title}
      >
        {title}
      </AppText>
      {!isVeryNarrow && caption}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
  },
  title: { flex: 1 },
});
