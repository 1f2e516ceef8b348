import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { Menu } from 'react-native-paper';

import type { StockEntry } from '../../domain/userData/stock';
import type { StockRowAction } from '../../hooks/userData/useStockList';
import { createThemedStyles } from '../../theme/themeContext';
import { BORDER_WIDTH, RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { EllipsisVerticalIcon } from '../ui/icons';
import { RoundButton } from '../ui/RoundButton';
import { getRowActions } from './stockRowActions';

type Props = { entry: StockEntry; onAction: (action: StockRowAction) => void };

export function StockRowMenu({ entry, onAction }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  // Paper's Menu closes on Back but lets the event reach the navigator too.
  useEffect(() => {
    if (!isOpen) return undefined;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        setIsOpen(false);
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <View style={styles.corner}>
      <RoundButton
        icon={EllipsisVerticalIcon}
        label={t('stock.moreActions', { name: entry.beerName })}
        aria-expanded={isOpen}
        tone="plain"
        onPress={() => setIsOpen(true)}
      />
      {/* Mounted only while open: each Menu subscribes to the keyboard. */}
      {isOpen && (
        <Menu
          visible
          anchor={<View style={styles.anchor} />}
          onDismiss={() => setIsOpen(false)}
          overlayAccessibilityLabel={t('common.close')}
          contentStyle={styles.menu}
        >
          <View role="menu">
            {getRowActions(entry).map(({ name, icon }) => (
              <Menu.Item
                key={name}
                title={t(`stock.${name}`)}
                leadingIcon={() => (
                  <Icon
                    icon={icon}
                    color={name === 'remove' ? 'error' : 'onSurfaceVariant'}
                  />
                )}
                onPress={() => {
                  setIsOpen(false);
                  onAction(name);
                }}
              />
            ))}
          </View>
        </Menu>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  corner: { position: 'absolute', top: 0, right: 0 },
  // Paper waits for an anchor that has a size.
  anchor: { width: TOUCH_TARGET, height: 1 },
  menu: {
    borderRadius: RADIUS.tile,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outlineVariant,
  },
}));
