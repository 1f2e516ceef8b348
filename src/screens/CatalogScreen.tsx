import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BeerListNotice } from '../components/catalog/BeerListNotice';
import { FacetSuggestions } from '../components/catalog/FacetSuggestions';
import { FilterButton } from '../components/catalog/FilterButton';
import { NoMatchState } from '../components/catalog/NoMatchState';
import { PagedBeerGrid } from '../components/catalog/PagedBeerGrid';
import { OwnMatchesSection } from '../components/myBeers/OwnMatchesSection';
import { BookHeartIcon } from '../components/ui/icons';
import { RoundButton } from '../components/ui/RoundButton';
import { Screen } from '../components/ui/Screen';
import { SearchRow } from '../components/ui/SearchRow';
import { BeerCount } from '../components/beer/BeerCount';
import { TitleBar } from '../components/ui/TitleBar';
import { DEFAULT_FILTERS } from '../domain/catalog/beerFilters';
import { collapseWhitespace } from '../domain/text';
import { useCatalog } from '../hooks/catalog/useCatalog';
import { useOpenScreen } from '../hooks/ui/useOpenScreen';
import { useOwnMatches } from '../hooks/userData/useOwnMatches';
import { useSearchIndexer } from '../hooks/userData/useSearchIndexer';

export function CatalogScreen(): ReactNode {
  const { t } = useTranslation();
  const { list, searchText, setSearchText, filters, setFilters } = useCatalog();
  const { openBeer, openCustomBeerForm, openMyBeers, openMyBeersSearch } =
    useOpenScreen();
  const ownMatches = useOwnMatches(list.query, list.beers);
  const indexOwnBeers = useSearchIndexer();

  const header = (
    <>
      <TitleBar
        title={t('tabs.Catalog')}
        caption={!ownMatches && <BeerCount count={list.totalCount} />}
      >
        <RoundButton
          icon={BookHeartIcon}
          label={t('myBeers.open')}
          onPress={openMyBeers}
        />
      </TitleBar>
      <SearchRow
        label={t('catalog.search')}
        value={searchText}
        onChangeText={setSearchText}
        onFocus={indexOwnBeers}
      >
        <FilterButton filters={filters} onChange={setFilters} />
      </SearchRow>
      <FacetSuggestions query={list.query} />
      <BeerListNotice list={list} />
    </>
  );

  const ownMatchesSection = ownMatches ? (
    <OwnMatchesSection
      matches={ownMatches}
      catalogCount={list.totalCount}
      onBeerPress={openBeer}
      onShowAll={() => openMyBeersSearch(searchText)}
    />
  ) : undefined;

  return (
    <Screen isFullWidth avoidsKeyboard header={header}>
      <PagedBeerGrid
        list={list}
        header={ownMatchesSection}
        onBeerPress={openBeer}
        noMatchState={
          <NoMatchState
            query={list.query}
            hasOwnMatches={ownMatches !== null}
            onBeerPress={openBeer}
            onClearSearch={() => setSearchText('')}
            onResetFilters={() => setFilters(DEFAULT_FILTERS)}
            onAddCustomBeer={() =>
              openCustomBeerForm({ name: collapseWhitespace(searchText) })
            }
          />
        }
      />
    </Screen>
  );
}
