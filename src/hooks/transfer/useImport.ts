import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDependencies, useStores } from '../../context/appContext';
import type { DateOrder } from '../../domain/transfer/dateCells';
import { describeResult } from '../../i18n/importText';
import type {
  ImportState,
  WriteAction,
} from '../../stores/transfer/importStore';

type ImportSession = {
  state: ImportState;
  confirmDateOrder: (dateOrder: DateOrder) => void;
  runAction: (action: WriteAction) => void;
};

/** The current import, which closes when the calling screen unmounts. */
export function useImport(): ImportSession {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useDependencies();
  const { importStore, toastStore } = useStores();
  const state = useStore(importStore);

  useEffect(() => importStore.closeImport, [importStore]);

  async function runAction(action: WriteAction): Promise<void> {
    const result = await importStore.runAction(action);
    if (!result) return;
    const isSaved = result.outcome === 'saved';
    // A write continues after the user has left, and then reports in a toast.
    const hasLeft = !navigation.isFocused();
    haptics.playEffect(isSaved ? 'success' : 'error');
    if (isSaved && action === 'undo') {
      toastStore.showToast(t('import.result.undone'));
      if (!hasLeft) navigation.goBack();
    } else if (hasLeft) {
      toastStore.showToast(
        isSaved
          ? describeResult(t, result.plan)
          : t(`import.failure.${action}`),
      );
    }
  }

  return { state, confirmDateOrder: importStore.confirmDateOrder, runAction };
}
