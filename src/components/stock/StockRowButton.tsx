import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AccessibilityActionEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { getBeerTitle } from '../../domain/beerTitle';
import type { CalendarDate } from '../../domain/calendarDate';
import type { StockBeer } from '../../domain/userData/userBeer';
import { useBeerCaption } from '../../hooks/catalog/useBeerCaption';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import type { StockRowAction } from '../../hooks/userData/useStockRowActions';
import { OPACITY, RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { BeerImage } from '../beer/BeerImage';
import { BeerName } from '../beer/BeerName';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';
import { getRowActions } from './stockRowActions';
import { StockRowCaption } from './StockRowCaption';
import { StockStatusLine } from './StockStatusLine';
import { useStockBadges } from './useStockBadges';

const MAX_BADGE_COUNT = 2;
const MAX_NAME_LINE_COUNT = 3;
const THUMBNAIL = { width: 60, height: 92, radius: RADIUS.field };
const SMALL_THUMBNAIL = { width: 52, height: 64, radius: RADIUS.field };
/** The width that the text leaves free for the control, at a font scale of 1. */
const CONTROL_WIDTH = 116;

type Props = {
  item: StockBeer;
  currentDate: CalendarDate;
  onPress: (() => void) | undefined;
  onAction: (action: StockRowAction) => void;
};

/** A row's image and text, with its right corners free for the controls. */
export function StockRowButton({
  item,
  currentDate,
  onPress,
  onAction,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isNarrow, isLargeText } = useScreenLayout();
  const { fontScale } = useWindowDimensions();
  const { beer, entry, isDelisted } = item;
  const caption = useBeerCaption(beer);
  const badges = useStockBadges(item, currentDate);
  const actions = getRowActions(entry);
  // A drink-by badge needs the text column's whole width.
  const areBadgesBesideControl = !isNarrow && badges[0]?.key !== 'drinkBy';
  const besideControl = [
    styles.besideControl,
    { marginRight: CONTROL_WIDTH * Math.max(1, fontScale) },
  ];
  const labelParts = [
    getBeerTitle(beer),
    t(`stock.status.${entry.status}`),
    t('stock.quantityValue', { quantity: entry.quantity }),
    caption,
    ...badges.map(badge => badge.accessibilityLabel),
    t('stock.changedOn', { date: formatDate(entry.updatedAt) }),
    isDelisted && t('beer.delisted'),
  ];

  function runAccessibilityAction(event: AccessibilityActionEvent): void {
    const { actionName } = event.nativeEvent;
    const action = actions.find(({ name }) => name === actionName);
    if (action) onAction(action.name);
  }

  const badgeRow = badges.length > 0 && (
    <View style={[styles.badges, !areBadgesBesideControl && styles.wrapped]}>
      {badges.slice(0, MAX_BADGE_COUNT).map(({ key, badgeProps }) => (
        <Badge key={key} {...badgeProps} />
      ))}
    </View>
  );

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityActions={actions.map(({ name }) => ({
        name,
        label: t(`stock.${name}`),
      }))}
      onAccessibilityAction={runAccessibilityAction}
      onPress={onPress}
      style={[styles.button, isLargeText && styles.withoutImage]}
    >
      <View style={styles.columns}>
        {/* Large text needs the image's width to keep words whole. */}
        {!isLargeText && (
          <View style={entry.status === 'empty' && styles.faded}>
            <BeerImage
              beer={beer}
              {...(isNarrow ? SMALL_THUMBNAIL : THUMBNAIL)}
            />
          </View>
        )}
        <View style={styles.textColumn}>
          <BeerName
            beer={beer}
            numberOfLines={MAX_NAME_LINE_COUNT}
            style={styles.name}
          />
          <StockRowCaption beer={beer} />
          {isDelisted && (
            <AppText variant="caption" color="error">
              {t('beer.delisted')}
            </AppText>
          )}
          {!areBadgesBesideControl && badgeRow}
          {!isNarrow && (
            <View style={besideControl}>
              {areBadgesBesideControl && badgeRow}
              <StockStatusLine entry={entry} />
            </View>
          )}
        </View>
      </View>
      {isNarrow && (
        <View style={isLargeText ? styles.aboveControl : besideControl}>
          <StockStatusLine entry={entry} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { gap: SPACING.xs, padding: SPACING.sm },
  withoutImage: { paddingLeft: SPACING.lg },
  columns: { flexDirection: 'row', gap: SPACING.md },
  faded: { opacity: OPACITY.faded },
  textColumn: { flex: 1, gap: SPACING.xs / 2, paddingTop: SPACING.xs },
  // The margins keep the name and the caption clear of the menu's icon.
  name: { marginRight: SPACING.xxl, marginBottom: SPACING.xs / 2 },
  badges: {
    flexDirection: 'row',
    gap: SPACING.xs,
  },
  wrapped: { flexWrap: 'wrap', marginVertical: SPACING.xs / 2 },
  besideControl: {
    marginTop: 'auto',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET,
  },
  aboveControl: { marginBottom: TOUCH_TARGET + SPACING.xs },
});
