import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  MY_BEERS_SEGMENTS,
  type MyBeersSort,
} from '../../domain/userData/myBeers';
import type { MyBeers } from '../../hooks/userData/useMyBeers';
import { useSearchIndexer } from '../../hooks/userData/useSearchIndexer';
import { SPACING } from '../../theme/tokens';
import { useSortOptions } from '../beer/useSortOptions';
import { ClockIcon } from '../ui/icons';
import type { Option } from '../ui/OptionList';
import { SearchField } from '../ui/SearchField';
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
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            label={t('myBeers.search')}
            value={query.searchText}
            onChangeText={searchText => changeQuery({ searchText })}
            onFocus={indexBeers}
          />
        </View>
        <SortButton
          title={t('myBeers.sort')}
          options={sortOptions}
          value={query.sort}
          onChange={sort => changeQuery({ sort })}
        />
      </View>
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

const styles = StyleSheet.create({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  searchField: { flex: 1 },
});
