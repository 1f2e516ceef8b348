import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';

import type { ColorRole } from '../../theme/colors';
import { useColors } from '../../theme/themeContext';
import { ICON_SIZE } from '../../theme/tokens';

export type IconComponent = LucideIcon;

type Props = {
  icon: IconComponent;
  color?: ColorRole;
  size?: keyof typeof ICON_SIZE;
  isFilled?: boolean;
};

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'onSurface',
  size = 'default',
  isFilled = false,
}: Props): ReactNode {
  const colors = useColors();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      size={ICON_SIZE[size]}
    />
  );
});
