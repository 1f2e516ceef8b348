import type { ReactNode } from 'react';

import { CatalogBeerDetail } from '../components/detail/CatalogBeerDetail';
import { CustomBeerDetail } from '../components/detail/CustomBeerDetail';
import { isCustomBeerId } from '../domain/userData/customBeer';
import type { RootScreenProps } from '../navigation/routes';

export function BeerDetailScreen({
  navigation,
  route,
}: RootScreenProps<'BeerDetail'>): ReactNode {
  const { beer } = route.params;
  const Detail = isCustomBeerId(beer.id) ? CustomBeerDetail : CatalogBeerDetail;

  // A deletion can finish after the user has left this screen.
  function goBackIfFocused(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return <Detail routeBeer={beer} onBack={goBackIfFocused} />;
}
