import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { PlusIcon } from '../components/ui/icons';
import { RoundButton } from '../components/ui/RoundButton';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { RefillSheet } from '../components/stock/RefillSheet';
import { RemoveDialog } from '../components/stock/RemoveDialog';
import { StockEmptyState } from '../components/stock/StockEmptyState';
import { StockRowList } from '../components/stock/StockRowList';
import { TitleBar } from '../components/ui/TitleBar';
import {
  UnreadableDataNotice,
  UserDataErrorState,
} from '../components/stock/UserDataErrorViews';
import type { StockStatus } from '../domain/userData/stock';
import { useOpenScreen } from '../hooks/ui/useOpenScreen';
import { useStockList } from '../hooks/userData/useStockList';
import type { TabScreenProps } from '../navigation/routes';
import { MAX_FONT_SCALE } from '../theme/typography';

const FILTERS: StockStatus[] = ['on_tap', 'empty'];

export function StockScreen({
  navigation,
  route,
}: TabScreenProps<'Stock'>): ReactNode {
  const { t } = useTranslation();
  const { openBeer, openCustomBeerForm } = useOpenScreen();
  const filter = route.params?.filter ?? 'on_tap';
  const stock = useStockList(filter);
  const { entryCounts, prompt, closePrompt } = stock;
  const isLoaded = stock.status === 'ready';
  const hasEntries = entryCounts.on_tap + entryCounts.empty > 0;

  const header = (
    <>
      <View>
        <TitleBar title={t('tabs.Stock')}>
          <RoundButton
            icon={PlusIcon}
            label={t('customBeer.addTitle')}
            disabled={!isLoaded}
            onPress={() => openCustomBeerForm()}
          />
        </TitleBar>
        {hasEntries && (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {t('stock.readyToPour', { count: stock.totalQuantity })}
            {` · ${t('beer.count', { count: entryCounts.on_tap })}`}
          </AppText>
        )}
      </View>
      {hasEntries && (
        <SegmentedControl
          label={t('tabs.Stock')}
          segments={FILTERS.map(value => ({
            value,
            label: t(`stock.filter.${value}`),
            count: entryCounts[value],
          }))}
          value={filter}
          onChange={value => navigation.setParams({ filter: value })}
        />
      )}
      {stock.hasUnreadableData && <UnreadableDataNotice />}
    </>
  );

  const emptyState = isLoaded ? (
    <StockEmptyState
      filter={hasEntries ? filter : null}
      onOpenCatalog={() => navigation.navigate('Catalog')}
    />
  ) : (
    <UserDataErrorState
      title={t('stock.loadFailed')}
      status={stock.status}
      onRetry={stock.reload}
    />
  );

  return (
    <Screen header={header}>
      <StockRowList
        // A new filter starts a new list, at its top and with no exiting rows.
        key={filter}
        entries={stock.entries}
        filter={filter}
        emptyState={emptyState}
        onBeerPress={openBeer}
        onAction={stock.runAction}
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
