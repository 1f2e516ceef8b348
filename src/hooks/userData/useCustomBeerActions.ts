import { useTranslation } from 'react-i18next';

import { useStores } from '../../context/appContext';
import { getBeerTitle } from '../../domain/beerTitle';
import type { BeerSummary } from '../../domain/catalog/beer';
import type { TastingFields } from '../../domain/userData/beerNote';
import {
  createCustomBeerId,
  createCustomSummary,
  type CustomBeer,
} from '../../domain/userData/customBeer';
import type { StockFields } from '../../domain/userData/stock';
import type { ChangeResult } from '../../stores/userData/entryChanges';
import { useChangeFeedback } from './useChangeFeedback';

/** The new beer's id, or null if it was not saved. */
type NewBeerId = Promise<string | null>;

type CustomBeerActions = {
  addStockedBeer: (beer: CustomBeer, fields: StockFields) => NewBeerId;
  addTastedBeer: (beer: CustomBeer, fields: TastingFields) => NewBeerId;
  editBeer: (beerId: string, beer: CustomBeer) => Promise<boolean>;
  deleteBeer: (beer: BeerSummary) => Promise<boolean>;
};

/** Each action plays a haptic effect and shows a toast, also on failure. */
export function useCustomBeerActions(): CustomBeerActions {
  const { t } = useTranslation();
  const { stockStore, userBeerActions } = useStores();
  const { reportResult } = useChangeFeedback();

  async function addBeer(
    beer: CustomBeer,
    toastKind: 'added' | 'tasted',
    saveBeer: (summary: BeerSummary) => Promise<ChangeResult<unknown>>,
  ): NewBeerId {
    const summary = createCustomSummary(createCustomBeerId(), beer);
    const message = t(`stock.toast.${toastKind}`, { name: getBeerTitle(beer) });
    return (await reportResult(saveBeer(summary), message)) ? summary.id : null;
  }

  return {
    addStockedBeer: (beer, fields) =>
      addBeer(beer, 'added', summary => stockStore.addBeer(summary, fields)),
    addTastedBeer: (beer, fields) =>
      addBeer(beer, 'tasted', summary =>
        userBeerActions.addTastedBeer(summary, fields),
      ),
    editBeer: (beerId, beer) =>
      reportResult(
        userBeerActions.editCustomBeer(createCustomSummary(beerId, beer)),
        t('stock.toast.edited', { name: getBeerTitle(beer) }),
      ),
    deleteBeer: beer =>
      reportResult(
        userBeerActions.deleteCustomBeer(beer.id),
        t('stock.toast.deleted', { name: getBeerTitle(beer) }),
      ),
  };
}
