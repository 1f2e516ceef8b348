import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isCustomBeerId } from '../../domain/userData/customBeer';
import type { StockEntry } from '../../domain/userData/stock';
import { useStockActions } from '../../hooks/userData/useStockActions';
import { ConfirmDialog } from '../ui/ConfirmDialog';

type Props = { entry: StockEntry; onClose: () => void };

export function RemoveDialog({ entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { remove } = useStockActions();
  const isCustom = isCustomBeerId(entry.beerId);
  return (
    <ConfirmDialog
      title={t('stock.removeTitle', { name: entry.beerName })}
      message={t(
        isCustom ? 'stock.removeCustomMessage' : 'stock.removeMessage',
      )}
      confirmLabel={t('stock.remove')}
      onConfirm={() => void remove(entry.beerId)}
      onClose={onClose}
    />
  );
}
