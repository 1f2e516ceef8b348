import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../ui/AppText';
import { StepperValue } from '../ui/Stepper';
import { Touchable } from '../ui/Touchable';

type Props = { name: string; onPress: () => void };

/** Replaces the stepper of an empty row: the quantity 0, then Refill. */
export function RefillButton({ name, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <StepperValue>0</StepperValue>
      <Touchable
        aria-label={t('stock.refillBeer', { name })}
        isSingleAction
        onPress={onPress}
        style={styles.button}
      >
        <AppText
          variant="chip"
          color="onSecondaryContainer"
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        >
          {t('stock.refill')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: {
    minWidth: TOUCH_TARGET + SPACING.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
    backgroundColor: colors.secondaryContainer,
  },
}));
