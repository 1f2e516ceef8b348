import { type ReactNode, useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import type { ColorRole } from '../../theme/colors';
import { createThemedStyles } from '../../theme/themeContext';
import {
  BORDER_WIDTH,
  RADIUS,
  SHADOW,
  SPACING,
  TOUCH_TARGET,
} from '../../theme/tokens';
import { MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { EllipsisVerticalIcon } from './icons';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { Scrim } from './Scrim';
import { Touchable } from './Touchable';

// Only a native modal holds TalkBack's focus. VoiceOver does not need one,
// and iOS may refuse to present an item's sheet while it dismisses a modal.
const MenuLayer = Platform.OS === 'ios' ? Portal : Overlay;

type MenuItem = {
  label: string;
  icon: IconComponent;
  iconColor: ColorRole;
  onPress: () => void;
};

type Props = { label: string; items: MenuItem[] };

/** A button at the end of a row, and the menu that it opens. */
export function OverflowMenu({ label, items }: Props): ReactNode {
  const buttonRef = useRef<View>(null);
  const [buttonTop, setButtonTop] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  function openMenu(): void {
    buttonRef.current?.measureInWindow((_x, y) => setButtonTop(y));
    setIsOpen(true);
  }

  return (
    <View ref={buttonRef} collapsable={false}>
      <RoundButton
        icon={EllipsisVerticalIcon}
        label={label}
        aria-expanded={isOpen}
        tone="plain"
        onPress={openMenu}
      />
      {isOpen && (
        <MenuLayer label={label} onBack={closeMenu}>
          <Menu items={items} buttonTop={buttonTop} onClose={closeMenu} />
        </MenuLayer>
      )}
    </View>
  );
}

type MenuProps = { items: MenuItem[]; buttonTop: number; onClose: () => void };

function Menu({ items, buttonTop, onClose }: MenuProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, readableInset } = useScreenLayout();
  const right = insets.right + readableInset + SPACING.xxl;
  const position =
    buttonTop < height / 2
      ? { top: buttonTop + TOUCH_TARGET }
      : { bottom: height - buttonTop };
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Scrim isTransparent onPress={onClose} />
      <View style={[styles.menu, position, { right }]}>
        <ScrollView role="menu" alwaysBounceVertical={false}>
          {items.map(({ label, icon, iconColor, onPress }) => (
            <Touchable
              key={label}
              role="menuitem"
              isSingleAction
              onPress={() => {
                onClose();
                onPress();
              }}
              style={styles.item}
            >
              <Icon icon={icon} color={iconColor} />
              <AppText
                maxFontSizeMultiplier={MAX_FONT_SCALE.control}
                style={styles.label}
              >
                {label}
              </AppText>
            </Touchable>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  menu: {
    position: 'absolute',
    maxWidth: '80%',
    maxHeight: '40%',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.tile,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.raisedSurface,
    boxShadow: SHADOW.high,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xl,
  },
  label: { flexShrink: 1 },
}));
