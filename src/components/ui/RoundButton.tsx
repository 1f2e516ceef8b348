import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '../../theme/themeContext';
import { RADIUS } from '../../theme/tokens';
import { type Tone, TONES } from '../../theme/tones';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = Omit<TouchableProps, 'style' | 'children'> & {
  icon: IconComponent;
  label: string;
  /** `plain` has no background. */
  tone?: Tone | 'plain';
  /** Fills the icon with the primary color. */
  isHighlighted?: boolean;
};

export function RoundButton({
  icon,
  label,
  tone = 'neutral',
  isHighlighted = false,
  ...pressableProps
}: Props): ReactNode {
  const colors = useColors();
  const roles = tone === 'plain' ? undefined : TONES[tone];
  const iconColor = roles?.foreground ?? 'onSurfaceVariant';
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        roles && { backgroundColor: colors[roles.background] },
      ]}
      {...pressableProps}
    >
      <Icon
        icon={icon}
        color={isHighlighted ? 'primary' : iconColor}
        isFilled={isHighlighted}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADIUS.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
