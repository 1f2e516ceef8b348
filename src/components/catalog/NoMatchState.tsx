import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countActiveFilters } from '../../domain/beerFilters';
import type { CatalogQuery } from '../../domain/catalogQuery';
import { AppButton } from '../AppButton';
import { PlusIcon, SearchIcon } from '../icons';
import { StateView } from '../StateView';

type Props = {
  query: CatalogQuery;
  onClearSearch: () => void;
  onResetFilters: () => void;
  onAddCustomBeer: () => void;
};

export function NoMatchState({
  query,
  onClearSearch,
  onResetFilters,
  onAddCustomBeer,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isSearch = query.type === 'search';
  const hasFilters = countActiveFilters(query.filters) > 0;

  function getMessage(): string {
    if (hasFilters) return t('catalog.noFilterMatch');
    return t(isSearch ? 'catalog.noSearchMatch' : 'catalog.noBeers');
  }

  return (
    <StateView
      glassShape="pint"
      icon={SearchIcon}
      title={t('catalog.noMatch')}
      message={getMessage()}
    >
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
