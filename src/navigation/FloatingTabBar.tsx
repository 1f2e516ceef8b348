import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { Icon, type IconComponent } from '../components/ui/Icon';
import {
  BeerIcon,
  CompassIcon,
  RefrigeratorIcon,
  SettingsIcon,
} from '../components/ui/icons';
import { Touchable } from '../components/ui/Touchable';
import { TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/layout';
import { useScreenLayout } from '../hooks/ui/useScreenLayout';
import { createThemedStyles } from '../theme/themeContext';
import { BORDER_WIDTH, RADIUS, SHADOW, SPACING } from '../theme/tokens';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconComponent> = {
  Catalog: BeerIcon,
  Explore: CompassIcon,
  Stock: RefrigeratorIcon,
  Settings: SettingsIcon,
};

const MAX_BAR_WIDTH = 480;
const BAR_PADDING = 6;
// VoiceOver has no tab trait; React Navigation's own bar makes this choice too.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function FloatingTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tabBarOffset } = useScreenLayout();

  function selectTab(route: Route<string>, isSelected: boolean): void {
    // useScrollToTop listens for this event.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.container, { bottom: tabBarOffset }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const isSelected = index === state.index;
          const label = t(`tabs.${name}`);
          const color = isSelected
            ? 'onSecondaryContainer'
            : 'onSurfaceVariant';
          return (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              // The bar keeps its size; iOS enlarges a tab on a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route, isSelected)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={TAB_ICONS[name]} color={color} />
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    position: 'absolute',
    left: TAB_BAR_MARGIN,
    right: TAB_BAR_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    height: TAB_BAR_HEIGHT,
    padding: BAR_PADDING,
    borderRadius: RADIUS.sheet,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.raisedSurface,
    boxShadow: SHADOW.high,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs / 2,
    borderRadius: RADIUS.sheet - BAR_PADDING,
  },
  selectedTab: { backgroundColor: colors.secondaryContainer },
}));
