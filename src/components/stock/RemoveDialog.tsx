import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import { getBeerTitle } from '../../domain/beerTitle';
import { getEntrySummary, type StockEntry } from '../../domain/userData/stock';
import { isDeletedByRemoval } from '../../domain/userData/userBeer';
import { useUserBeer } from '../../hooks/userData/useUserBeers';
import { useStockActions } from '../../hooks/userData/useStockActions';
import { ConfirmDialog } from '../ui/ConfirmDialog';

type Props = { entry: StockEntry; onClose: () => void };

export function RemoveDialog({ entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { removeBeer } = useStockActions();
  const userBeer = useUserBeer(entry.beerId);
  const noteStatus = useStore(useStores().noteStore, state => state.status);

  function getMessage(): string {
    if (!userBeer || !isDeletedByRemoval(userBeer)) {
      return t('stock.removeMessage');
    }
    // A note that has not been read may still keep the beer.
    return noteStatus === 'ready'
      ? t('stock.removeCustomMessage')
      : t('stock.removeCustomMessageWithoutNotes');
  }

  return (
    <ConfirmDialog
      title={t('stock.removeTitle', {
        name: getBeerTitle(userBeer?.beer ?? getEntrySummary(entry)),
      })}
      message={getMessage()}
      confirmLabel={t('stock.remove')}
      onConfirm={() => void removeBeer(entry.beerId)}
      onClose={onClose}
    />
  );
}
