import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../domain/calendarDate';
import { getDrinkByStatus } from '../../domain/userData/drinkByStatus';
import type { StockBeer } from '../../domain/userData/userBeer';
import { useFormatters } from '../../hooks/ui/useFormatters';
import type { BadgeProps } from '../ui/Badge';
import { HourglassIcon, MapPinIcon, StarIcon } from '../ui/icons';

type StockBadge = {
  key: 'drinkBy' | 'rating' | 'location';
  accessibilityLabel: string;
  badgeProps: BadgeProps;
};

/** The badges that apply, by priority: a near drink-by date, rating, location. */
export function useStockBadges(
  { entry, note }: StockBeer,
  currentDate: CalendarDate,
): StockBadge[] {
  const { t } = useTranslation();
  const { formatRating, formatShortCalendarDate } = useFormatters();
  const drinkByStatus = getDrinkByStatus(entry, currentDate);
  const badges: StockBadge[] = [];

  if (drinkByStatus && entry.drinkByDate) {
    const date = formatShortCalendarDate(entry.drinkByDate);
    const label = t(`stock.drinkBy.${drinkByStatus}`, { date });
    const tone = drinkByStatus === 'past' ? 'error' : 'primary';
    badges.push({
      key: 'drinkBy',
      accessibilityLabel: label,
      badgeProps: { label, icon: HourglassIcon, tone },
    });
  }
  if (note?.rating) {
    const rating = formatRating(note.rating);
    badges.push({
      key: 'rating',
      accessibilityLabel: t('stock.ratingValue', { rating }),
      badgeProps: { label: rating, icon: StarIcon, isIconFilled: true },
    });
  }
  if (entry.location) {
    badges.push({
      key: 'location',
      accessibilityLabel: entry.location,
      badgeProps: {
        label: entry.location,
        icon: MapPinIcon,
        numberOfLines: 1,
        style: { flexShrink: 1 },
      },
    });
  }
  return badges;
}
