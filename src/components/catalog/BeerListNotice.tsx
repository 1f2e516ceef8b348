import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BeerList } from '../../hooks/catalog/useBeerList';
import { CatalogErrorNotice } from './CatalogErrorViews';
import { WifiOffIcon } from '../ui/icons';
import { Notice } from '../ui/Notice';

/** The offline or error banner above a list that may be incomplete. */
export function BeerListNotice({ list }: { list: BeerList }): ReactNode {
  const { t } = useTranslation();
  if (list.listError) {
    // Without cards, the list itself shows the error.
    return (
      list.beers.length > 0 && (
        <CatalogErrorNotice kind={list.listError} onRetry={list.retryRequest} />
      )
    );
  }
  const isSearch = list.query.type === 'search';
  return (
    list.isOffline && (
      <Notice
        icon={WifiOffIcon}
        message={t(isSearch ? 'catalog.offlineSearch' : 'catalog.offline')}
      />
    )
  );
}
