import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { collapseWhitespace } from '../../domain/text';
import type { StockStatus } from '../../domain/userData/stock';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import type { StockList } from '../../hooks/userData/useStockList';
import { StateView } from '../beer/StateView';
import { ImportButton } from '../transfer/ImportButton';
import { AppButton } from '../ui/AppButton';
import { CheckIcon, PlusIcon, SearchIcon } from '../ui/icons';

type Props = {
  list: StockList;
  onStatusChange: (status: StockStatus) => void;
  onOpenCatalog: () => void;
};

/** Says why the list has no row, and what to do next. */
export function StockEmptyState({
  list,
  onStatusChange,
  onOpenCatalog,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { openCustomBeerForm } = useOpenScreen();
  const { entryCounts } = list.totals;
  const { status } = list.filter;
  const catalogButton = (
    <AppButton label={t('common.goToCatalog')} onPress={onOpenCatalog} />
  );

  if (entryCounts.on_tap + entryCounts.empty === 0) {
    return (
      <StateView
        glassShape="mug"
        icon={PlusIcon}
        title={t('stock.nothingTracked')}
      >
        {catalogButton}
        <AppButton
          variant="text"
          icon={PlusIcon}
          label={t('customBeer.addTitle')}
          onPress={() => openCustomBeerForm()}
        />
        <ImportButton />
      </StateView>
    );
  }

  if (entryCounts[status] > 0) {
    return <StockNoMatchState list={list} onStatusChange={onStatusChange} />;
  }

  return (
    <StateView
      glassShape="mug"
      icon={status === 'empty' ? CheckIcon : PlusIcon}
      title={t(`stock.noEntries.${status}.title`)}
      message={t(`stock.noEntries.${status}.message`)}
    >
      {status === 'on_tap' && catalogButton}
    </StateView>
  );
}

function StockNoMatchState({
  list,
  onStatusChange,
}: Omit<Props, 'onOpenCatalog'>): ReactNode {
  const { t } = useTranslation();
  const { openCustomBeerForm } = useOpenScreen();
  const { status, searchText, isDrinkSoon, location } = list.filter;
  const name = collapseWhitespace(searchText);
  const otherStatus = status === 'on_tap' ? 'empty' : 'on_tap';
  const otherMatchCount = name === '' ? 0 : list.matchCounts[otherStatus];
  const hasSelectedChip = isDrinkSoon || location !== null;
  const isUnknownBeer = list.matchCounts[status] + otherMatchCount === 0;

  return (
    <StateView glassShape="mug" icon={SearchIcon} title={t('stock.noMatch')}>
      {otherMatchCount > 0 && (
        <AppButton
          label={t(`stock.showMatches.${otherStatus}`, {
            count: otherMatchCount,
          })}
          onPress={() => onStatusChange(otherStatus)}
        />
      )}
      <AppButton
        variant={otherMatchCount > 0 ? 'text' : 'tonal'}
        label={t(hasSelectedChip ? 'stock.showAll' : 'catalog.clearSearch')}
        onPress={list.clearFilter}
      />
      {isUnknownBeer && (
        <AppButton
          variant="text"
          icon={PlusIcon}
          label={t('stock.addSearchedBeer')}
          onPress={() => openCustomBeerForm({ name })}
        />
      )}
    </StateView>
  );
}
