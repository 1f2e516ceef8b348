import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  type CSSStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { useDependencies } from '../../context/appContext';
import { createThemedStyles, useColors } from '../../theme/themeContext';
import { DURATION_MS, RADIUS } from '../../theme/tokens';

const SHIMMER_STYLE: CSSStyle<ViewStyle> = {
  ...StyleSheet.absoluteFill,
  animationName: {
    from: { transform: [{ translateX: '-100%' }] },
    to: { transform: [{ translateX: '100%' }] },
  },
  animationDuration: DURATION_MS.shimmer,
  animationIterationCount: 'infinite',
};

type SkeletonProps = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** Placeholder shapes, read as "Loading", under one sweeping highlight. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const { LinearGradient } = useDependencies();
  const { background } = useColors();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, style]}
    >
      {children}
      {!isMotionReduced && (
        <Animated.View style={SHIMMER_STYLE}>
          <LinearGradient
            colors={[`${background}00`, `${background}99`, `${background}00`]}
            // iOS ignores a `start` of (0, 0) and keeps its default, (0.5, 0).
            start={{ x: 0, y: 0.5 }}
            end={{ x: 1, y: 0.5 }}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      )}
    </View>
  );
}

type BlockProps = { width?: DimensionValue; height: number; radius?: number };

export function SkeletonBlock({
  width,
  height,
  radius = RADIUS.badge,
}: BlockProps): ReactNode {
  return (
    <View
      style={[useStyles().block, { width, height, borderRadius: radius }]}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  skeleton: { overflow: 'hidden' },
  block: { backgroundColor: colors.surfaceContainer },
}));
