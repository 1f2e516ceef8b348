import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { BeerSummary } from '../../domain/catalog/beer';
import {
  getEntrySummary,
  type StockEntry,
  type StockStatus,
} from '../../domain/userData/stock';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import type { StockRowAction } from '../../hooks/userData/useStockList';
import { OPACITY, RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { BeerImage } from '../beer/BeerImage';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { getRowActions } from './stockRowActions';
import {
  CONTROLS_WIDTH,
  type RowButton,
  StockRowControls,
} from './StockRowControls';
import { StockRowMenu } from './StockRowMenu';
import { SwipeActions } from './SwipeActions';

const THUMBNAIL = { width: 68, height: 84, radius: RADIUS.field };

type Props = {
  entry: StockEntry;
  /** The list's filter, which decides the row's button. */
  filter: StockStatus;
  onPress: (beer: BeerSummary) => void;
  onAction: (action: StockRowAction, entry: StockEntry) => void;
};

export const StockRow = memo(function StockRow({
  entry,
  filter,
  onPress,
  onAction,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isNarrow, isLargeText } = useScreenLayout();
  const { cacheStore } = useStores();
  const { beerId, beerName, quantity, status } = entry;
  const cachedBeer = useStore(cacheStore, cache => cache.beers.get(beerId));
  const isDelisted = useStore(cacheStore, cache =>
    cache.delistedBeerIds.includes(beerId),
  );

  const beer = cachedBeer ?? getEntrySummary(entry);
  const date = formatDate(entry.updatedAt);
  const refillButton: RowButton = isNarrow ? 'refillIcon' : 'refill';
  const button = filter === 'on_tap' ? 'decrement' : refillButton;
  const rowActions = getRowActions(entry);
  const runAction = (action: StockRowAction) => onAction(action, entry);
  const labelParts = [
    beerName,
    t(`stock.status.${status}`),
    t('stock.quantityValue', { quantity }),
    t('stock.changedOn', { date }),
    isDelisted && t('beer.delisted'),
  ];

  function runAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const action = rowActions.find(
      ({ name }) => name === nativeEvent.actionName,
    );
    if (action) runAction(action.name);
  }

  return (
    <SwipeActions entry={entry} onAction={runAction}>
      {isSwiped => (
        <Card testID="stock-row">
          <Touchable
            aria-label={labelParts.filter(Boolean).join(', ')}
            accessibilityActions={rowActions.map(({ name }) => ({
              name,
              label: t(`stock.${name}`),
            }))}
            onAccessibilityAction={runAccessibilityAction}
            // A tap on a swiped row only closes it.
            onPress={isSwiped ? undefined : () => onPress(beer)}
            style={styles.content}
          >
            <View style={status === 'empty' && styles.faded}>
              <BeerImage beer={beer} {...THUMBNAIL} />
            </View>
            <View style={styles.lines}>
              <AppText variant="beerName" numberOfLines={2} style={styles.name}>
                {beerName}
              </AppText>
              <View
                style={[
                  styles.details,
                  isLargeText
                    ? styles.aboveControls
                    : { marginRight: CONTROLS_WIDTH[button] },
                ]}
              >
                <Badge
                  tone={status === 'on_tap' ? 'tertiary' : 'neutral'}
                  label={t(`stock.status.${status}`)}
                />
                <AppText variant="caption" color="onSurfaceVariant">
                  {date}
                </AppText>
                {isDelisted && (
                  <AppText variant="caption" color="error">
                    {t('beer.delisted')}
                  </AppText>
                )}
              </View>
            </View>
          </Touchable>
          <StockRowControls
            entry={entry}
            button={button}
            onAction={runAction}
          />
          <StockRowMenu entry={entry} onAction={runAction} />
        </Card>
      )}
    </SwipeActions>
  );
});

const styles = StyleSheet.create({
  content: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.sm + 2 },
  faded: { opacity: OPACITY.faded },
  lines: { flex: 1, justifyContent: 'center', gap: SPACING.sm },
  name: { marginRight: SPACING.xxl },
  details: { gap: SPACING.xs },
  aboveControls: { marginBottom: TOUCH_TARGET },
});
