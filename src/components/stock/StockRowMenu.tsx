import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StockEntry } from '../../domain/userData/stock';
import type { StockRowAction } from '../../hooks/userData/useStockRowActions';
import { OverflowMenu } from '../ui/OverflowMenu';
import { getRowActions } from './stockRowActions';

type Props = {
  name: string;
  entry: StockEntry;
  onAction: (action: StockRowAction) => void;
};

export function StockRowMenu({ name, entry, onAction }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.corner}>
      <OverflowMenu
        label={t('stock.moreActions', { name })}
        items={getRowActions(entry).map(action => ({
          label: t(`stock.${action.name}`),
          icon: action.icon,
          iconColor: action.name === 'remove' ? 'error' : 'onSurfaceVariant',
          onPress: () => onAction(action.name),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0 },
});
