import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBeerTitle } from '../../domain/beerTitle';
import type { BeerSummary } from '../../domain/catalog/beer';
import { collapseWhitespace, truncateText } from '../../domain/text';
import type { UserBeer } from '../../domain/userData/userBeer';
import { useBeerCaption } from '../../hooks/catalog/useBeerCaption';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { useUserBeerTexts } from '../../hooks/userData/useUserBeerTexts';
import { SPACING } from '../../theme/tokens';
import { CompactBeerRow } from '../beer/CompactBeerRow';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { CircleSlashIcon, HeartIcon } from '../ui/icons';
import { RatingValue } from './RatingValue';

/** More than a line holds, and little for a screen reader to speak. */
const MAX_EXCERPT_LENGTH = 100;

type Props = {
  item: UserBeer;
  /** Omits the note and the date. */
  isBrief?: boolean;
  onPress: (beer: BeerSummary) => void;
};

export const UserBeerRow = memo(function UserBeerRow({
  item,
  isBrief = false,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatShortCalendarDate } = useFormatters();
  const { isVeryNarrow } = useScreenLayout();
  const { beer, entry, note, tastedDate, isDelisted } = item;
  const caption = useBeerCaption(beer);
  const { onTap, rating, ratingAccessibilityLabel, tasted } =
    useUserBeerTexts(item);

  const date =
    !isBrief && tastedDate ? formatShortCalendarDate(tastedDate) : null;
  const excerpt =
    !isBrief && note
      ? truncateText(collapseWhitespace(note.text), MAX_EXCERPT_LENGTH)
      : undefined;
  const empty = entry && !tasted ? t('stock.status.empty') : null;
  const status = onTap ?? (date ? null : (tasted ?? empty));
  const labelParts = [
    getBeerTitle(beer),
    caption,
    isDelisted && t('beer.delisted'),
    status,
    ratingAccessibilityLabel,
    note?.isFavorite && t('notes.favorite'),
    date && t('myBeers.tastedOn', { date }),
    excerpt,
  ];

  const indicators = (
    <View style={isVeryNarrow ? styles.footer : styles.trailing}>
      {status !== null && (
        <Badge
          tone={onTap ? 'tertiary' : 'neutral'}
          label={status}
          style={styles.status}
        />
      )}
      {(rating !== null || date !== null || note?.isFavorite) && (
        <View style={styles.ratingRow}>
          {note?.isFavorite && (
            <Icon icon={HeartIcon} color="primary" size="small" isFilled />
          )}
          {rating !== null && <RatingValue text={rating} />}
          {date !== null && rating === null && (
            <AppText variant="caption" color="onSurfaceVariant">
              {t('myBeers.notRated')}
            </AppText>
          )}
        </View>
      )}
      {date !== null && (
        <AppText variant="caption" color="onSurfaceVariant">
          {date}
        </AppText>
      )}
    </View>
  );

  return (
    <CompactBeerRow
      beer={beer}
      detail={excerpt}
      label={labelParts.filter(Boolean).join(', ')}
      trailing={!isVeryNarrow && indicators}
      footer={
        <>
          {isDelisted && (
            <Badge
              icon={CircleSlashIcon}
              label={t('beer.delisted')}
              style={styles.delisted}
            />
          )}
          {isVeryNarrow && indicators}
        </>
      }
      onPress={() => onPress(beer)}
    />
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'flex-end', gap: 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: 2,
  },
  status: { alignSelf: 'auto' },
  ratingRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  delisted: { marginTop: SPACING.xs },
});
