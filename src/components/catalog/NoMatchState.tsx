import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BeerSummary } from '../../domain/catalog/beer';
import { countActiveFilters } from '../../domain/catalog/beerFilters';
import type { CatalogQuery } from '../../domain/catalog/catalogQuery';
import {
  useFacetSuggestions,
  useSpellingSuggestions,
} from '../../hooks/catalog/useSearchSuggestions';
import { AppButton } from '../ui/AppButton';
import { PlusIcon, SearchIcon } from '../ui/icons';
import { StateView } from '../beer/StateView';
import { SpellingSuggestions } from './SpellingSuggestions';

type Props = {
  query: CatalogQuery;
  /** True below matches among the user's beers, which the text must not deny. */
  hasOwnMatches?: boolean;
  onClearSearch: () => void;
  onResetFilters: () => void;
  onAddCustomBeer: () => void;
  onBeerPress: (beer: BeerSummary) => void;
};

export function NoMatchState({
  query,
  hasOwnMatches = false,
  onClearSearch,
  onResetFilters,
  onAddCustomBeer,
  onBeerPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [firstFacet] = useFacetSuggestions(query);
  const suggestedBeers = useSpellingSuggestions(query);
  const isSearch = query.type === 'search';
  const hasFilters = countActiveFilters(query.filters) > 0;

  function getMessage(): string | undefined {
    if (hasFilters) return t('catalog.noFilterMatch');
    if (hasOwnMatches) return undefined;
    if (firstFacet) return t(`search.tryFacet.${firstFacet.type}`);
    if (suggestedBeers.length > 0) return undefined;
    return t(isSearch ? 'catalog.noSearchMatch' : 'catalog.noBeers');
  }

  return (
    <StateView
      glassShape="pint"
      icon={SearchIcon}
      title={t(
        hasOwnMatches ? 'myBeers.matches.noOtherMatch' : 'catalog.noMatch',
      )}
      message={getMessage()}
      isCompact={hasOwnMatches}
    >
      {!hasOwnMatches && (
        <SpellingSuggestions beers={suggestedBeers} onBeerPress={onBeerPress} />
      )}
      {hasFilters && (
        <AppButton
          variant="tonal"
          label={t('filters.reset')}
          onPress={onResetFilters}
        />
      )}
      {isSearch && (
        <AppButton
          variant={hasFilters ? 'text' : 'tonal'}
          label={t('catalog.clearSearch')}
          onPress={onClearSearch}
        />
      )}
      <AppButton
        variant="text"
        icon={PlusIcon}
        label={t('customBeer.addTitle')}
        onPress={onAddCustomBeer}
      />
    </StateView>
  );
}
