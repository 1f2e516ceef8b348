import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenScreen } from '../../hooks/ui/useOpenScreen';
import type {
  DuplicateChoice,
  DuplicatePrompt,
} from '../../hooks/userData/useSaveCustomBeer';
import { SPACING } from '../../theme/tokens';
import { CompactBeerRow } from '../beer/CompactBeerRow';
import { AppButton } from '../ui/AppButton';
import { BottomSheet } from '../ui/BottomSheet';
import { Card } from '../ui/Card';

type SheetAction = DuplicateChoice | 'open';

/** Offers the beer that has the name, brewery and vintage in the form. */
export function DuplicateSheet({
  existingBeer: { beer, entry },
  addableQuantity,
  onChoose,
}: DuplicatePrompt): ReactNode {
  const { t } = useTranslation();
  const { openBeer } = useOpenScreen();
  const selectedAction = useRef<SheetAction>('cancel');
  const status = entry
    ? `${t(`stock.status.${entry.status}`)} · ${entry.quantity}`
    : t('stock.notInStock');

  // Runs after the sheet has closed, since an action may leave the screen.
  function runAction(): void {
    const action = selectedAction.current;
    onChoose(action === 'open' ? 'cancel' : action);
    if (action === 'open') openBeer(beer);
  }

  function renderContent(closeSheet: () => void): ReactNode {
    const createHandler = (action: SheetAction) => () => {
      selectedAction.current = action;
      closeSheet();
    };
    return (
      <View style={styles.content}>
        <Card style={styles.beer}>
          <CompactBeerRow beer={beer} detail={status} />
        </Card>
        {addableQuantity !== null && (
          <AppButton
            label={t('customBeer.duplicate.add', { quantity: addableQuantity })}
            onPress={createHandler('addToExisting')}
          />
        )}
        <AppButton
          variant={addableQuantity === null ? 'filled' : 'outlined'}
          label={t('customBeer.duplicate.open')}
          onPress={createHandler('open')}
        />
        <AppButton
          variant="outlined"
          label={t('customBeer.duplicate.saveSeparately')}
          onPress={createHandler('saveSeparately')}
        />
        <AppButton
          variant="text"
          label={t('discard.cancel')}
          onPress={createHandler('cancel')}
        />
      </View>
    );
  }

  return (
    <BottomSheet title={t('customBeer.duplicate.title')} onClosed={runAction}>
      {renderContent}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  beer: { marginVertical: SPACING.sm },
});
