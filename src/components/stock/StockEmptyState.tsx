import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockStatus } from '../../domain/userData/stock';
import { AppButton } from '../ui/AppButton';
import { CheckIcon, PlusIcon } from '../ui/icons';
import { StateView } from '../beer/StateView';

type Props = {
  /** Null when the whole stock is empty. */
  filter: StockStatus | null;
  onOpenCatalog: () => void;
};

export function StockEmptyState({ filter, onOpenCatalog }: Props): ReactNode {
  const { t } = useTranslation();
  const text = filter
    ? {
        title: t(`stock.noEntries.${filter}.title`),
        message: t(`stock.noEntries.${filter}.message`),
      }
    : { title: t('stock.nothingTracked') };
  const isFullyStocked = filter === 'empty';
  return (
    <StateView
      glassShape="mug"
      icon={isFullyStocked ? CheckIcon : PlusIcon}
      {...text}
    >
      {!isFullyStocked && (
        <AppButton label={t('common.goToCatalog')} onPress={onOpenCatalog} />
      )}
    </StateView>
  );
}
