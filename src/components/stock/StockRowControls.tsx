import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StockEntry } from '../../domain/userData/stock';
import type { StockRowAction } from '../../hooks/userData/useStockList';
import { createThemedStyles } from '../../theme/themeContext';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { MinusIcon, RotateCwIcon } from '../ui/icons';
import { RoundButton } from '../ui/RoundButton';
import { Touchable } from '../ui/Touchable';

const REFILL_BUTTON_WIDTH = 88;

export type RowButton = 'decrement' | 'refill' | 'refillIcon';

/** The width that the row's text must leave free beside each button. */
export const CONTROLS_WIDTH: Record<RowButton, number> = {
  decrement: TOUCH_TARGET + 48,
  refill: REFILL_BUTTON_WIDTH + 32,
  refillIcon: TOUCH_TARGET + 32,
};

type Props = {
  entry: StockEntry;
  button: RowButton;
  onAction: (action: StockRowAction) => void;
};

export function StockRowControls({
  entry,
  button,
  onAction,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = entry.beerName;
  return (
    <View style={styles.controls}>
      <AppText
        variant="sectionTitle"
        color={entry.quantity > 0 ? 'onSurface' : 'onSurfaceVariant'}
      >
        {entry.quantity}
      </AppText>
      {button === 'decrement' && (
        <RoundButton
          icon={MinusIcon}
          label={t('stock.decrementBeer', { name })}
          onPress={() => onAction('decrement')}
        />
      )}
      {button === 'refillIcon' && (
        <RoundButton
          icon={RotateCwIcon}
          label={t('stock.refillBeer', { name })}
          tone="secondary"
          onPress={() => onAction('refill')}
        />
      )}
      {button === 'refill' && (
        <Touchable
          aria-label={t('stock.refillBeer', { name })}
          onPress={() => onAction('refill')}
          style={styles.refillButton}
        >
          <AppText variant="chip" color="onSecondaryContainer">
            {t('stock.refill')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  controls: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  refillButton: {
    width: REFILL_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.secondaryContainer,
  },
}));
