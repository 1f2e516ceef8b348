import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { BeerSummary } from '../../domain/catalog/beer';
import type { StockEntry } from '../../domain/userData/stock';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import { useScreenLayout } from '../../hooks/ui/useScreenLayout';
import { useStockActions } from '../../hooks/userData/useStockActions';
import { SPACING } from '../../theme/tokens';
import { TEXT_STYLES } from '../../theme/typography';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { ButtonPair } from '../ui/ButtonPair';
import { Card, GroupedCard } from '../ui/Card';
import { MapPinIcon, PlusIcon } from '../ui/icons';
import { ListRowButton } from '../ui/ListRow';
import { ToastExclusionZone } from '../ui/ToastExclusionZone';
import { QuantityStepper } from './QuantityStepper';
import { RefillSheet } from './RefillSheet';
import { UserDataErrorNotice } from '../beer/UserDataErrorViews';

export function StockCard({ beer }: { beer: BeerSummary }): ReactNode {
  const { t } = useTranslation();
  const { stockStore } = useStores();
  const entry = useStore(stockStore, state => state.entries.get(beer.id));
  const isLoaded = useStore(stockStore, state => state.status === 'ready');
  const { addBeer } = useStockActions();

  if (!isLoaded) {
    return (
      <UserDataErrorNotice
        title={t('stock.loadFailed')}
        onRetry={stockStore.loadEntries}
      />
    );
  }
  if (entry) {
    return (
      <GroupedCard>
        <QuantityControls beer={beer} entry={entry} />
        <CellarRow beer={beer} entry={entry} />
      </GroupedCard>
    );
  }
  return (
    <Card style={[styles.content, styles.addRow]}>
      <StatusText
        title={t('stock.notInStock')}
        caption={t('stock.keptOnDevice')}
      />
      <AppButton
        label={t('stock.add')}
        icon={PlusIcon}
        onPress={() => void addBeer(beer)}
        style={styles.addButton}
      />
    </Card>
  );
}

type EntryProps = { beer: BeerSummary; entry: StockEntry };

function QuantityControls({ beer, entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { isVeryNarrow } = useScreenLayout();
  const { markEmpty } = useStockActions();
  const [isRefilling, setIsRefilling] = useState(false);
  return (
    <ToastExclusionZone style={styles.content}>
      <View
        testID="stock-status"
        style={[styles.statusRow, isVeryNarrow && styles.narrowStatusRow]}
      >
        <StatusText
          title={t(`stock.status.${entry.status}`)}
          caption={t('stock.changedOn', {
            date: formatShortDate(entry.updatedAt),
          })}
        />
        <QuantityStepper beer={beer} quantity={entry.quantity} />
      </View>
      <ButtonPair
        secondary={{
          label: t('stock.markEmpty'),
          isDisabled: entry.status === 'empty',
          onPress: () => void markEmpty(beer.id),
        }}
        primary={{
          label: t('stock.refill'),
          onPress: () => setIsRefilling(true),
        }}
      />
      {isRefilling && (
        <RefillSheet entry={entry} onClosed={() => setIsRefilling(false)} />
      )}
    </ToastExclusionZone>
  );
}

function CellarRow({ beer, entry }: EntryProps): ReactNode {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { openCellarForm } = useOpenScreen();
  const { location, drinkByDate } = entry;
  const dateText =
    drinkByDate &&
    t('cellar.drinkByDate', { date: formatCalendarDate(drinkByDate) });
  return (
    <ListRowButton
      icon={MapPinIcon}
      title={
        [location, dateText].filter(Boolean).join(' · ') || t('cellar.add')
      }
      onPress={() => openCellarForm({ beer, entry })}
    />
  );
}

type StatusTextProps = { title: string; caption: string };

function StatusText({ title, caption }: StatusTextProps): ReactNode {
  return (
    <View accessible style={styles.statusText}>
      <AppText variant="title">{title}</AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  addRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  addButton: { flexGrow: 1 },
  // Aligned at the top, so that a caption that rewraps never moves the stepper.
  statusRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
  },
  // Reserves two caption lines, so that a shorter date moves no button.
  narrowStatusRow: {
    minHeight:
      SPACING.xs +
      TEXT_STYLES.title.lineHeight +
      2 * TEXT_STYLES.caption.lineHeight,
  },
  statusText: { flexGrow: 1, flexShrink: 1, paddingTop: SPACING.xs },
});
