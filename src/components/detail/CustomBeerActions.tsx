import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getBeerTitle } from '../../domain/beerTitle';
import type { BeerSummary } from '../../domain/catalog/beer';
import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import { useCustomBeerActions } from '../../hooks/userData/useCustomBeerActions';
import { SPACING } from '../../theme/tokens';
import { AppButton } from '../ui/AppButton';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { CopyPlusIcon, TrashIcon } from '../ui/icons';

type Props = { beer: BeerSummary; onDeleted: () => void };

export function CustomBeerActions({ beer, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const { openCustomBeerForm } = useOpenScreen();
  const { deleteBeer } = useCustomBeerActions();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    if (await deleteBeer(beer)) onDeleted();
  }

  return (
    <View style={styles.actions}>
      <AppButton
        variant="tonal"
        icon={CopyPlusIcon}
        label={t('customBeer.addVintage')}
        onPress={() => openCustomBeerForm({ template: beer })}
      />
      <AppButton
        variant="destructive"
        icon={TrashIcon}
        label={t('customBeer.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('customBeer.deleteTitle', { name: getBeerTitle(beer) })}
          message={t('customBeer.deleteMessage')}
          confirmLabel={t('customBeer.deleteConfirm')}
          onConfirm={() => void confirmDeletion()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs } });
