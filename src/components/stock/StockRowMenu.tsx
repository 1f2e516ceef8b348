import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StockEntry } from '../../domain/userData/stock';
import type { StockRowAction } from '../../hooks/userData/useStockList';
import { OverflowMenu } from '../ui/OverflowMenu';
import { getRowActions } from './stockRowActions';

type Props = { entry: StockEntry; onAction: (action: StockRowAction) => void };

export function StockRowMenu({ entry, onAction }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.corner}>
      <OverflowMenu
        label={t('stock.moreActions', { name: entry.beerName })}
        items={getRowActions(entry).map(({ name, icon }) => ({
          label: t(`stock.${name}`),
          icon,
          iconColor: name === 'remove' ? 'error' : 'onSurfaceVariant',
          onPress: () => onAction(name),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0 },
});
