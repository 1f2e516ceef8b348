import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type Facet, getFacetKey } from '../../domain/catalog/catalogFacets';
import type { CatalogQuery } from '../../domain/catalog/catalogQuery';
import { useCompleteCatalog } from '../../hooks/catalog/useCompleteCatalog';
import { useFacetSuggestions } from '../../hooks/catalog/useSearchSuggestions';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import { INGREDIENT_ICONS } from '../beer/ingredientIcons';
import { Chip, ScrollingChipRow } from '../ui/Chip';
import { Icon, type IconComponent } from '../ui/Icon';
import { BeerIcon, FactoryIcon } from '../ui/icons';

function getFacetIcon({ type, ingredientKind }: Facet): IconComponent {
  if (ingredientKind) return INGREDIENT_ICONS[ingredientKind];
  return type === 'style' ? BeerIcon : FactoryIcon;
}

/** The styles, breweries and ingredients that match a search, as links. */
export function FacetSuggestions({
  query,
}: {
  query: CatalogQuery;
}): ReactNode {
  const facets = useFacetSuggestions(query);
  if (facets.length === 0) return null;
  return (
    // The key resets the row's scroll offset when the best match changes.
    <ScrollingChipRow key={facets[0]?.value}>
      {facets.map(facet => (
        <FacetChip key={getFacetKey(facet)} facet={facet} />
      ))}
    </ScrollingChipRow>
  );
}

function FacetChip({ facet }: { facet: Facet }): ReactNode {
  const { t } = useTranslation();
  const { openFilteredList } = useOpenScreen();
  const { isComplete } = useCompleteCatalog();
  const { type, value, name } = facet;
  // A count over part of the catalog would be lower than the list's.
  const count = isComplete ? facet.beerCount : undefined;
  const labelParts = [
    t(`search.facetTypes.${type}`),
    name,
    count !== undefined && t('beer.count', { count }),
  ];
  return (
    <Chip
      label={name}
      count={count}
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={<Icon icon={getFacetIcon(facet)} size="small" />}
      onPress={() => openFilteredList({ type, value, name })}
    />
  );
}
