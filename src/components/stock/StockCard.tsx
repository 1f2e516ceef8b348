import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../context/appContext';
import type { BeerSummary } from '../../domain/catalog/beer';
import { useFormatters } from '../../hooks/ui/useFormatters';
import { useStockActions } from '../../hooks/userData/useStockActions';
import { SPACING } from '../../theme/tokens';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { ButtonPair } from '../ui/ButtonPair';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { PlusIcon, RefrigeratorIcon } from '../ui/icons';
import { ToastExclusionZone } from '../ui/ToastExclusionZone';
import { UserDataErrorNotice } from './UserDataErrorViews';
import { RefillSheet } from './RefillSheet';

type Props = {
  beer: BeerSummary;
  /** When false, a beer that is not in stock gets no card. */
  canAdd: boolean;
};

export function StockCard({ beer, canAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { stockStore } = useStores();
  const entry = useStore(stockStore, state => state.entries.get(beer.id));
  const isLoaded = useStore(stockStore, state => state.status === 'ready');
  const { addBeer, markEmpty } = useStockActions();
  const [isRefilling, setIsRefilling] = useState(false);

  if (!isLoaded) {
    return (
      <UserDataErrorNotice
        title={t('stock.loadFailed')}
        onRetry={stockStore.loadEntries}
      />
    );
  }

  if (!entry) {
    return (
      canAdd && (
        <Card style={[styles.card, styles.addRow]}>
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
      )
    );
  }

  const isOnTap = entry.status === 'on_tap';
  return (
    <Card style={styles.card}>
      <View style={styles.statusRow}>
        <IconCircle
          icon={RefrigeratorIcon}
          tone={isOnTap ? 'tertiary' : 'neutral'}
        />
        <StatusText
          title={`${t(`stock.status.${entry.status}`)} · ${entry.quantity}`}
          caption={t('stock.changedOn', { date: formatDate(entry.updatedAt) })}
        />
      </View>
      <ToastExclusionZone>
        <ButtonPair
          secondary={{
            label: t('stock.markEmpty'),
            isDisabled: !isOnTap,
            onPress: () => void markEmpty(beer.id),
          }}
          primary={{
            label: t('stock.refill'),
            onPress: () => setIsRefilling(true),
          }}
        />
      </ToastExclusionZone>
      {isRefilling && (
        <RefillSheet entry={entry} onClosed={() => setIsRefilling(false)} />
      )}
    </Card>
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
  card: { gap: SPACING.md, padding: SPACING.lg },
  addRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  addButton: { flexGrow: 1 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  statusText: { flexGrow: 1, flexShrink: 1 },
});
