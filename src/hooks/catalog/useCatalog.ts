import { useMemo, useState } from 'react';

import {
  type BeerFilters,
  DEFAULT_FILTERS,
} from '../../domain/catalog/beerFilters';
import { createQuery } from '../../domain/catalog/catalogQuery';
import { cleanSearchText } from '../../domain/text';
import { type BeerList, useBeerList } from './useBeerList';
import { useBeerListStore } from './useBeerListStore';
import { useSearchStore } from './useSearchStore';

type Catalog = {
  list: BeerList;
  searchText: string;
  setSearchText: (text: string) => void;
  filters: BeerFilters;
  setFilters: (filters: BeerFilters) => void;
};

export function useCatalog(): Catalog {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const query = useMemo(() => createQuery('all', '', filters), [filters]);
  // The full list outlives each search, so clearing the field requests nothing.
  const fullStore = useBeerListStore(query);
  const searchStore = useSearchStore(fullStore, cleanSearchText(searchText));
  const list = useBeerList(searchStore ?? fullStore);

  return { list, searchText, setSearchText, filters, setFilters };
}
