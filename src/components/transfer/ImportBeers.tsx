import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImportPlan } from '../../domain/transfer/importPlan';
import type { UserBeer } from '../../domain/userData/userBeer';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { CompactBeerRow } from '../beer/CompactBeerRow';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { GroupedCard } from '../ui/Card';
import { StarIcon } from '../ui/icons';
import { LabeledGroup } from '../ui/LabeledGroup';

const MAX_BEER_COUNT = 5;

/** The first beers of `plan`, as they will be stored. */
export function ImportBeers({ plan }: { plan: ImportPlan }): ReactNode {
  const { t } = useTranslation();
  const { beers, stockChanges, updatedCount } = plan;
  const hiddenCount = beers.length - MAX_BEER_COUNT;
  const isOnlyNewStock =
    updatedCount === 0 && stockChanges.length === beers.length;
  return (
    <LabeledGroup
      label={t(isOnlyNewStock ? 'import.newInStock' : 'import.firstBeers')}
    >
      <GroupedCard>
        {beers.slice(0, MAX_BEER_COUNT).map(userBeer => (
          <PlannedBeerRow key={userBeer.beer.id} userBeer={userBeer} />
        ))}
      </GroupedCard>
      {hiddenCount > 0 && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.more}>
          {t('import.moreBeers', { count: hiddenCount })}
        </AppText>
      )}
    </LabeledGroup>
  );
}

function PlannedBeerRow({ userBeer }: { userBeer: UserBeer }): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate, formatRating } = useFormatters();
  const { beer, entry, note, tastedDate } = userBeer;
  const details = [
    entry?.location,
    entry?.drinkByDate &&
      t('cellar.drinkByDate', { date: formatCalendarDate(entry.drinkByDate) }),
    tastedDate && t('import.tasted', { date: formatCalendarDate(tastedDate) }),
  ]
    .filter(Boolean)
    .join(' · ');
  const rating = note?.rating ? formatRating(note.rating) : null;
  return (
    <CompactBeerRow
      // No URL from a file is fetched before the user has accepted the file.
      beer={{ ...beer, imageUrl: null }}
      // Unlike `detail`, it wraps, so that each date can be checked.
      footer={
        details !== '' && (
          <AppText variant="caption" color="onSurfaceVariant">
            {details}
          </AppText>
        )
      }
      trailing={
        entry ? (
          <AppText variant="sectionTitle">{entry.quantity}</AppText>
        ) : (
          rating && (
            <Badge icon={StarIcon} label={rating} style={styles.badge} />
          )
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  more: { textAlign: 'center' },
  badge: { alignSelf: 'center' },
});
