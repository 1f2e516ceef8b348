import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getSrmColor } from '../../theme/beerColors';
import { createThemedStyles } from '../../theme/themeContext';
import { BORDER_WIDTH, ICON_SIZE, RADIUS } from '../../theme/tokens';

type Props = { srm: number; size?: number };

export function SrmSwatch({ srm, size = ICON_SIZE.small }: Props): ReactNode {
  const backgroundColor = getSrmColor(srm);
  return (
    <View
      style={[
        useStyles().swatch,
        { width: size, height: size, backgroundColor },
      ]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  swatch: {
    borderRadius: RADIUS.full,
    // Keeps the darkest beers visible on the dark theme.
    borderWidth: BORDER_WIDTH,
    borderColor: `${colors.outline}BB`,
  },
}));
