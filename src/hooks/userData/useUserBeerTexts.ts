import { useTranslation } from 'react-i18next';

import type { UserBeer } from '../../domain/userData/userBeer';
import { useFormatters } from '../ui/useFormatters';

/** Each is null where it does not apply. */
type UserBeerTexts = Record<
  'onTap' | 'rating' | 'ratingAccessibilityLabel' | 'tasted',
  string | null
>;

/** What a card or a row says of the user's stock and rating of a beer. */
export function useUserBeerTexts(item: UserBeer | undefined): UserBeerTexts {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const quantity = item?.entry?.quantity;
  const rating = item?.note?.rating ? formatRating(item.note.rating) : null;
  return {
    onTap: quantity ? t('stock.onTapQuantity', { quantity }) : null,
    rating,
    ratingAccessibilityLabel: rating && t('myBeers.rated', { rating }),
    tasted: item?.isTasted ? t('myBeers.tastedBadge') : null,
  };
}
