import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyBeers } from '../../hooks/userData/useMyBeers';
import { RADIUS } from '../../theme/tokens';
import { COMPACT_ROW_PADDING, THUMBNAIL_SIZE } from '../beer/CompactBeerRow';
import { StateView } from '../beer/StateView';
import { UserDataErrorState } from '../beer/UserDataErrorViews';
import { ImportButton } from '../transfer/ImportButton';
import { AppButton } from '../ui/AppButton';
import {
  BookHeartIcon,
  HeartIcon,
  PlusIcon,
  SearchIcon,
  StarIcon,
} from '../ui/icons';
import { RowListSkeleton } from '../ui/RowListSkeleton';

const SEGMENT_ICONS = {
  all: BookHeartIcon,
  tasted: StarIcon,
  favorites: HeartIcon,
};

type Props = {
  myBeers: MyBeers;
  onAddBeer: () => void;
  onOpenCatalog: () => void;
};

/** What My beers shows while it has no rows: loading, error, no match or empty. */
export function MyBeersEmptyState({
  myBeers,
  onAddBeer,
  onOpenCatalog,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { query, changeQuery, itemsBySegment, noteStatus } = myBeers;
  const { segment } = query;

  if (noteStatus === 'loading') {
    return (
      <RowListSkeleton
        image={{ ...THUMBNAIL_SIZE, radius: RADIUS.field }}
        rowPadding={COMPACT_ROW_PADDING}
      />
    );
  }
  if (noteStatus !== 'ready') {
    return (
      <UserDataErrorState
        title={t('notes.loadFailed')}
        status={noteStatus}
        onRetry={myBeers.retryLoading}
      />
    );
  }

  const addButton = (
    <AppButton
      variant="text"
      icon={PlusIcon}
      label={t('myBeers.add')}
      onPress={onAddBeer}
    />
  );

  if (!myBeers.isSearching) {
    return (
      <StateView
        glassShape="snifter"
        icon={SEGMENT_ICONS[segment]}
        title={t(`myBeers.${segment}.emptyTitle`)}
        message={t(`myBeers.${segment}.emptyMessage`)}
      >
        <AppButton label={t('common.goToCatalog')} onPress={onOpenCatalog} />
        {segment !== 'favorites' && addButton}
        {segment !== 'favorites' && <ImportButton />}
      </StateView>
    );
  }

  const matchCount = itemsBySegment.all.length;
  return (
    <StateView
      glassShape="snifter"
      icon={SearchIcon}
      title={t(`myBeers.${segment}.noMatch`)}
      message={matchCount === 0 ? t('myBeers.noMatchMessage') : undefined}
    >
      {matchCount > 0 && (
        <AppButton
          label={t('myBeers.showOtherMatches', { count: matchCount })}
          onPress={() => changeQuery({ segment: 'all' })}
        />
      )}
      <AppButton
        variant={matchCount > 0 ? 'text' : 'tonal'}
        label={t('catalog.clearSearch')}
        onPress={() => changeQuery({ searchText: '' })}
      />
      {matchCount === 0 && addButton}
    </StateView>
  );
}
