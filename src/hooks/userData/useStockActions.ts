import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_STOCK_ENTRY_COUNT } from '../../constants/userData';
import { useDependencies, useStores } from '../../context/appContext';
import type { BeerSummary } from '../../domain/catalog/beer';
import type { CustomBeer } from '../../domain/userData/customBeer';
import type { StockResult } from '../../stores/userData/stockStore';

type ChangeKind =
  | 'added'
  | 'edited'
  | 'emptied'
  | 'refilled'
  | 'decremented'
  | 'restored'
  | 'removed';

/** Each resolves to true once its change has been written. */
export type StockActions = {
  addBeer: (beer: BeerSummary) => Promise<boolean>;
  addCustomBeer: (beer: CustomBeer, quantity: number) => Promise<boolean>;
  editCustomBeer: (beerId: string, beer: CustomBeer) => Promise<boolean>;
  markEmpty: (beerId: string) => Promise<boolean>;
  refill: (beerId: string, quantity: number) => Promise<boolean>;
  decrement: (beerId: string) => Promise<boolean>;
  remove: (beerId: string) => Promise<boolean>;
};

/** The stock store's actions, with haptics and a toast after each write. */
export function useStockActions(): StockActions {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { stockStore, toastStore } = useStores();

  return useMemo(() => {
    function undo(): void {
      void reportChange('restored', stockStore.undo());
    }

    async function reportChange(
      kind: ChangeKind,
      pendingResult: Promise<StockResult>,
    ): Promise<boolean> {
      const isUndoOffered = toastStore.getState().toast?.onUndo !== undefined;
      if (isUndoOffered && !stockStore.canUndo()) toastStore.hideToast();

      const result = await pendingResult;
      if (result.outcome === 'unchanged') return false;
      if (result.outcome !== 'saved') {
        haptics.playEffect('error');
        toastStore.showToast(
          result.outcome === 'limitReached'
            ? t('stock.limitReached', { limit: MAX_STOCK_ENTRY_COUNT })
            : t('userData.saveFailed'),
        );
        return false;
      }

      const entry = result.entry ?? result.previousEntry;
      const count = entry?.quantity ?? 0;
      const hasReachedZero = kind === 'decremented' && count === 0;
      haptics.playEffect(kind === 'decremented' ? 'selection' : 'success');
      toastStore.showToast(
        t(`stock.toast.${hasReachedZero ? 'emptied' : kind}`, {
          name: entry?.beerName,
          count,
        }),
        stockStore.canUndo() ? undo : undefined,
      );
      return true;
    }

    return {
      addBeer: beer => reportChange('added', stockStore.addBeer(beer)),
      addCustomBeer: (beer, quantity) =>
        reportChange('added', stockStore.addCustomBeer(beer, quantity)),
      editCustomBeer: (beerId, beer) =>
        reportChange('edited', stockStore.editCustomBeer(beerId, beer)),
      markEmpty: beerId =>
        reportChange('emptied', stockStore.markEmpty(beerId)),
      refill: (beerId, quantity) =>
        reportChange('refilled', stockStore.refill(beerId, quantity)),
      decrement: beerId =>
        reportChange('decremented', stockStore.decrement(beerId)),
      remove: beerId => reportChange('removed', stockStore.remove(beerId)),
    };
  }, [haptics, stockStore, t, toastStore]);
}
