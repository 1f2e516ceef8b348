import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies, useStores } from '../../context/appContext';
import { getBeerTitle } from '../../domain/beerTitle';
import type { BeerSummary } from '../../domain/catalog/beer';
import type {
  CellarFields,
  StockEntry,
  StockFields,
} from '../../domain/userData/stock';
import type { UndoOffer } from '../../stores/toastStore';
import { isFailure } from '../../stores/userData/entryChanges';
import type { StockResult } from '../../stores/userData/stockStore';
import { useChangeFeedback } from './useChangeFeedback';

type QuantityChangeKind =
  'emptied' | 'refilled' | 'incremented' | 'decremented';

/** Each resolves to false, after a toast, if its change was not saved. */
export type StockActions = {
  addBeer: (beer: BeerSummary, fields?: StockFields) => Promise<boolean>;
  incrementQuantity: (beerId: string) => Promise<boolean>;
  decrementQuantity: (beerId: string) => Promise<boolean>;
  markEmpty: (beerId: string) => Promise<boolean>;
  refillBeer: (beerId: string, quantity: number) => Promise<boolean>;
  addPurchase: (beerId: string, fields: StockFields) => Promise<boolean>;
  setCellarFields: (beerId: string, fields: CellarFields) => Promise<boolean>;
  removeBeer: (beerId: string) => Promise<boolean>;
};

/** The stock's actions, with haptics, a toast and Undo after each write. */
export function useStockActions(): StockActions {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { stockStore, toastStore, userBeerActions, userBeerSelectors } =
    useStores();
  const { reportResult, reportFailure } = useChangeFeedback();

  return useMemo(() => {
    function getName(beerId: string): string | undefined {
      const userBeer = userBeerSelectors.getUserBeer(beerId);
      return userBeer && getBeerTitle(userBeer.beer);
    }

    function createUndoOffer(previousEntry: StockEntry): UndoOffer {
      const { beerId, quantity } = previousEntry;
      const values = { name: getName(beerId), count: quantity };
      const offer = {
        description: t('stock.toast.undoDescription', values),
        onUndo: () => {
          toastStore.hideToast();
          const message = t('stock.toast.restored', values);
          const result = stockStore.restoreQuantity(previousEntry);
          void reportResult(result, message, offer);
        },
      };
      return offer;
    }

    async function reportQuantityChange(
      kind: QuantityChangeKind,
      pendingResult: StockResult,
    ): Promise<boolean> {
      const result = await pendingResult;
      if (isFailure(result)) {
        reportFailure(result);
        return false;
      }
      const [change] = result.outcome === 'saved' ? result.changes : [];
      if (!change?.entry || !change.previousEntry) return true;

      const count = change.entry.quantity;
      const isStep = kind === 'incremented' || kind === 'decremented';
      haptics.playEffect(isStep ? 'selection' : 'success');
      toastStore.showToast(
        t(`stock.toast.${count === 0 ? 'emptied' : kind}`, {
          name: getName(change.beerId),
          count,
        }),
        createUndoOffer(change.previousEntry),
      );
      return true;
    }

    return {
      addBeer: (beer, fields) =>
        reportResult(
          stockStore.addBeer(beer, fields),
          t('stock.toast.added', { name: getBeerTitle(beer) }),
        ),
      incrementQuantity: beerId =>
        reportQuantityChange(
          'incremented',
          stockStore.incrementQuantity(beerId),
        ),
      decrementQuantity: beerId =>
        reportQuantityChange(
          'decremented',
          stockStore.decrementQuantity(beerId),
        ),
      markEmpty: beerId =>
        reportQuantityChange('emptied', stockStore.markEmpty(beerId)),
      refillBeer: (beerId, quantity) =>
        reportQuantityChange(
          'refilled',
          stockStore.refillBeer(beerId, quantity),
        ),
      addPurchase: (beerId, fields) =>
        reportQuantityChange(
          'refilled',
          stockStore.addPurchase(beerId, fields),
        ),
      setCellarFields: (beerId, fields) =>
        reportResult(
          stockStore.setCellarFields(beerId, fields),
          t('stock.toast.edited', { name: getName(beerId) }),
        ),
      removeBeer: beerId => {
        const message = t('stock.toast.removed', { name: getName(beerId) });
        return reportResult(userBeerActions.removeFromStock(beerId), message);
      },
    };
  }, [
    haptics,
    reportFailure,
    reportResult,
    stockStore,
    t,
    toastStore,
    userBeerActions,
    userBeerSelectors,
  ]);
}
