import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MY_BEERS_SEGMENTS,
  type MyBeersSort,
} from '../../domain/userData/myBeers';
import type { MyBeers } from '../../hooks/userData/useMyBeers';
import { useSearchIndexer } from '../../hooks/userData/useSearchIndexer';
import { useSortOptions } from '../beer/useSortOptions';
import { ClockIcon } from '../ui/icons';
import type { Option } from '../ui/OptionList';
import { SearchRow } from '../ui/SearchRow';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SortButton } from '../ui/SortButton';

/** The search field, the sort button and the segments. */
export function MyBeersControls({ myBeers }: { myBeers: MyBeers }): ReactNode {
  const { t } = useTranslation();
  const indexBeers = useSearchIndexer();
  const { query, changeQuery, itemsBySegment, noteStatus } = myBeers;
  const sortOptions: Option<MyBeersSort>[] = [
    { value: 'mostRecent', title: t('myBeers.mostRecent'), icon: ClockIcon },
    ...useSortOptions(['bestRated', 'name', 'brewery', 'strongest']),
  ];
  return (
    <>
      <SearchRow
        label={t('myBeers.search')}
        value={query.searchText}
        onChangeText={searchText => changeQuery({ searchText })}
        onFocus={indexBeers}
      >
        <SortButton
          title={t('myBeers.sort')}
          options={sortOptions}
          value={query.sort}
          onChange={sort => changeQuery({ sort })}
        />
      </SearchRow>
      <SegmentedControl
        label={t('myBeers.title')}
        segments={MY_BEERS_SEGMENTS.map(value => ({
          value,
          label: t(`myBeers.${value}.title`),
          count:
            noteStatus === 'ready' ? itemsBySegment[value].length : undefined,
        }))}
        value={query.segment}
        onChange={segment => changeQuery({ segment })}
      />
    </>
  );
}
