import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { CustomBeerControl } from '../../hooks/userData/useCustomBeerForm';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { RADIUS, SPACING } from '../../theme/tokens';
import { GlassPanel } from '../beer/GlassPanel';

const GLASS_HEIGHT = { default: 116, short: 64 };

type Props = { control: CustomBeerControl };

/** The glass that will stand for the beer, following its style and color. */
export function CustomBeerPreview({ control }: Props): ReactNode {
  const [style, srm] = useWatch({ control, name: ['style', 'srm'] });
  const { isShort } = useScreenLayout();
  return (
    <GlassPanel
      beerStyle={style}
      srm={srm}
      glassHeight={GLASS_HEIGHT[isShort ? 'short' : 'default']}
      style={styles.panel}
    />
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, borderRadius: RADIUS.card },
});
