import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getBeerTitle } from '../../domain/beerTitle';
import { getEntrySummary, type StockEntry } from '../../domain/userData/stock';
import { isDeletedByRemoval } from '../../domain/userData/userBeer';
import { useUserBeer } from '../../hooks/userData/useUserBeers';
import { useStockActions } from '../../hooks/userData/useStockActions';
import { ConfirmDialog } from '../ui/ConfirmDialog';

type Props = { entry: StockEntry; onClose: () => void };

export function RemoveDialog({ entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { remove } = useStockActions();
  const userBeer = useUserBeer(entry.beerId);
  const isDeleted = userBeer && isDeletedByRemoval(userBeer);
  return (
    <ConfirmDialog
      title={t('stock.removeTitle', {
        name: getBeerTitle(userBeer?.beer ?? getEntrySummary(entry)),
      })}
      message={t(
        isDeleted ? 'stock.removeCustomMessage' : 'stock.removeMessage',
      )}
      confirmLabel={t('stock.remove')}
      onConfirm={() => void remove(entry.beerId)}
      onClose={onClose}
    />
  );
}
