import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { RefillSheet } from '../components/stock/RefillSheet';
import { RemoveDialog } from '../components/stock/RemoveDialog';
import { StockEmptyState } from '../components/stock/StockEmptyState';
import { StockListHeader } from '../components/stock/StockListHeader';
import { StockRowList } from '../components/stock/StockRowList';
import { StockTitleBar } from '../components/stock/StockTitleBar';
import { UserDataErrorState } from '../components/beer/UserDataErrorViews';
import { BackupReminder } from '../components/transfer/BackupReminder';
import { UnreadableDataNotice } from '../components/transfer/UnreadableDataNotice';
import { Screen } from '../components/ui/Screen';
import { useStores } from '../context/appContext';
import type { StockStatus } from '../domain/userData/stock';
import { useOpenScreen } from '../hooks/ui/useOpenScreen';
import { useStockList } from '../hooks/userData/useStockList';
import { useStockRowActions } from '../hooks/userData/useStockRowActions';
import type { TabScreenProps } from '../navigation/routes';

export function StockScreen({
  navigation,
  route,
}: TabScreenProps<'Stock'>): ReactNode {
  const { t } = useTranslation();
  const { openBeer } = useOpenScreen();
  const { stockStore } = useStores();
  const { entries, status } = useStore(stockStore);
  const newBeerId = route.params?.newBeerId;
  const list = useStockList(route.params?.filter ?? 'on_tap', newBeerId);
  const { runAction, prompt, closePrompt } = useStockRowActions();
  const isLoaded = status === 'ready';
  const hasEntries = entries.size > 0;
  const showStatus = (filter: StockStatus) => navigation.setParams({ filter });

  const header = (
    <StockTitleBar
      totals={hasEntries ? list.totals : null}
      isLoaded={isLoaded}
    />
  );

  const listHeader = (
    <>
      <UnreadableDataNotice />
      <BackupReminder />
      {hasEntries && (
        <StockListHeader list={list} onStatusChange={showStatus} />
      )}
    </>
  );

  const emptyState = isLoaded ? (
    <StockEmptyState
      list={list}
      onStatusChange={showStatus}
      onOpenCatalog={() => navigation.navigate('Catalog')}
    />
  ) : (
    <UserDataErrorState
      title={t('stock.loadFailed')}
      status={status}
      onRetry={stockStore.loadEntries}
    />
  );

  return (
    <Screen avoidsKeyboard header={header}>
      <StockRowList
        rows={list.rows}
        header={listHeader}
        emptyState={emptyState}
        newBeerId={newBeerId}
        onNewBeerShown={() => navigation.setParams({ newBeerId: undefined })}
        currentDate={list.currentDate}
        onPress={openBeer}
        onAction={runAction}
      />
      {prompt?.action === 'refill' && (
        <RefillSheet entry={prompt.entry} onClosed={closePrompt} />
      )}
      {prompt?.action === 'remove' && (
        <RemoveDialog entry={prompt.entry} onClose={closePrompt} />
      )}
    </Screen>
  );
}
