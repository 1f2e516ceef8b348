import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useFormatters } from '../../hooks/ui/useFormatters';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { createThemedStyles } from '../../theme/themeContext';
import { DURATION_MS, SHADOW, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

type Segment<Value> = {
  value: Value;
  label: string;
  count?: number;
  icon?: IconComponent;
};

type Props<Value> = {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: Props<Value>): ReactNode {
  const styles = useStyles();
  const { formatInteger } = useFormatters();
  const { isLargeText, isVeryNarrow } = useScreenLayout();
  const isMotionReduced = useReducedMotion();
  const selectedIndex = segments.findIndex(segment => segment.value === value);
  const segmentPercent = 100 / segments.length;
  // If only the longest label wrapped, the counts would not align.
  const countSeparator = isVeryNarrow && segments.length > 2 ? '\n' : '\u2002';

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <View style={styles.indicatorArea}>
        <Animated.View
          style={[
            styles.indicator,
            {
              width: `${segmentPercent}%`,
              left: `${segmentPercent * selectedIndex}%`,
              transitionProperty: 'left',
              transitionDuration: isMotionReduced ? 0 : DURATION_MS.medium,
            },
          ]}
        />
      </View>
      {segments.map(({ count, icon, ...segment }, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'onSecondaryContainer' : 'onSurfaceVariant';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            {icon && !isLargeText && (
              <Icon icon={icon} color={color} size="medium" />
            )}
            <AppText
              variant="chip"
              color={color}
              maxFontSizeMultiplier={MAX_FONT_SCALE.control}
              style={styles.label}
            >
              {segment.label}
              {count !== undefined && countSeparator + formatInteger(count)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

// Fully round on one line. On two, a larger radius would cut into the labels.
const TRACK_RADIUS = TOUCH_TARGET / 2;

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: TRACK_RADIUS,
    backgroundColor: colors.surfaceContainer,
  },
  indicatorArea: { ...StyleSheet.absoluteFill, margin: SPACING.xs },
  indicator: {
    position: 'absolute',
    height: '100%',
    borderRadius: TRACK_RADIUS - SPACING.xs,
    backgroundColor: colors.segmentIndicator,
    boxShadow: SHADOW.low,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
