import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { MinusIcon, PlusIcon } from './icons';
import { RoundButton } from './RoundButton';

type StepButton = { label: string; onPress: () => void; disabled?: boolean };

type Props = {
  /** The formatted value, or a field that edits it. */
  children: ReactNode;
  decreaseButton: StepButton;
  increaseButton: StepButton;
};

/** A value between a minus and a plus button. */
export function Stepper({
  children,
  decreaseButton,
  increaseButton,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <RoundButton tone="plain" icon={MinusIcon} {...decreaseButton} />
      {children}
      <RoundButton tone="plain" icon={PlusIcon} {...increaseButton} />
    </View>
  );
}

export function StepperValue({
  children,
}: {
  children: string | number;
}): ReactNode {
  return (
    <AppText
      variant="itemTitle"
      maxFontSizeMultiplier={MAX_FONT_SCALE.control}
      style={useStyles().value}
    >
      {children}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceContainer,
  },
  // Wide enough for two digits, so that the buttons stay put from 9 to 10.
  value: {
    minWidth: SPACING.xxl,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.xs,
    textAlign: 'center',
    pointerEvents: 'none',
  },
}));
