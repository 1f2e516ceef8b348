import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';

import type { BeerSummary } from '../../domain/catalog/beer';
import { getQueryKey } from '../../domain/catalog/catalogQuery';
import type { BeerList } from '../../hooks/catalog/useBeerList';
import { GRID_GAP } from '../../hooks/catalog/useGridLayout';
import { useColors } from '../../theme/themeContext';
import { TOUCH_TARGET } from '../../theme/tokens';
import { CatalogErrorNotice, CatalogErrorState } from './CatalogErrorViews';
import { BeerGrid } from './BeerGrid';
import { BeerGridSkeleton } from './BeerGridSkeleton';

type Props = {
  list: BeerList;
  header?: ReactElement;
  /** Shown when the query is known to match nothing. */
  noMatchState: ReactElement;
  onBeerPress: (beer: BeerSummary) => void;
};

/** The one list behind Catalog, search and Filtered list, in every state. */
export function PagedBeerGrid({
  list,
  header,
  noMatchState,
  onBeerPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { beers, isLoading, listError, nextPageError, retryRequest } = list;

  function renderEmptyState(): ReactElement {
    if (isLoading) return <BeerGridSkeleton />;
    if (!listError) return noMatchState;
    // Below a header, a full-screen state would push Retry off the screen.
    const ErrorView = header ? CatalogErrorNotice : CatalogErrorState;
    return <ErrorView kind={listError} onRetry={retryRequest} />;
  }

  function renderFooter(): ReactElement | null {
    if (nextPageError) {
      return <CatalogErrorNotice kind={nextPageError} onRetry={retryRequest} />;
    }
    if (!isLoading || beers.length === 0) return null;
    return (
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }

  return (
    <BeerGrid
      beers={beers}
      contentKey={getQueryKey(list.query)}
      isTemporary={list.query.type === 'search'}
      onBeerPress={onBeerPress}
      onLastVisibleIndexChange={list.setLastVisibleIndex}
      scrollEnabled={!isLoading || beers.length > 0}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refreshList}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.raisedSurface}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: GRID_GAP },
  spinner: { height: TOUCH_TARGET },
});
