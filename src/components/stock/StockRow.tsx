import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CalendarDate } from '../../domain/calendarDate';
import { getBeerTitle } from '../../domain/beerTitle';
import type { BeerSummary } from '../../domain/catalog/beer';
import type { StockEntry } from '../../domain/userData/stock';
import type { StockBeer } from '../../domain/userData/userBeer';
import type { StockRowAction } from '../../hooks/userData/useStockRowActions';
import { createThemedStyles } from '../../theme/themeContext';
import { BORDER_WIDTH, SPACING } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { QuantityStepper } from './QuantityStepper';
import { RefillButton } from './RefillButton';
import { StockRowButton } from './StockRowButton';
import { StockRowMenu } from './StockRowMenu';
import { SwipeActions } from './SwipeActions';

export type StockRowProps = {
  item: StockBeer;
  isHighlighted: boolean;
  currentDate: CalendarDate;
  onPress: (beer: BeerSummary) => void;
  onAction: (action: StockRowAction, entry: StockEntry) => void;
};

export const StockRow = memo(function StockRow({
  item,
  isHighlighted,
  currentDate,
  onPress,
  onAction,
}: StockRowProps): ReactNode {
  const styles = useStyles();
  const { beer, entry } = item;
  const name = getBeerTitle(beer);
  const runAction = (action: StockRowAction) => onAction(action, entry);

  // The controls overlay the row's button: a screen reader would not reach
  // them inside it.
  return (
    <SwipeActions entry={entry} onAction={runAction}>
      {isSwiped => (
        <Card testID="stock-row" style={isHighlighted && styles.highlighted}>
          <StockRowButton
            item={item}
            currentDate={currentDate}
            // A tap on a swiped row only closes it.
            onPress={isSwiped ? undefined : () => onPress(beer)}
            onAction={runAction}
          />
          <View style={styles.quantityControl}>
            {entry.status === 'on_tap' ? (
              <QuantityStepper beer={beer} quantity={entry.quantity} />
            ) : (
              <RefillButton name={name} onPress={() => runAction('refill')} />
            )}
          </View>
          <StockRowMenu name={name} entry={entry} onAction={runAction} />
        </Card>
      )}
    </SwipeActions>
  );
});

const useStyles = createThemedStyles(colors => ({
  highlighted: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 ${BORDER_WIDTH}px ${colors.primary}`,
  },
  quantityControl: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
  },
}));
