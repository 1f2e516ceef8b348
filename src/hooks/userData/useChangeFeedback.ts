import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_NOTE_COUNT,
  MAX_STOCK_ENTRY_COUNT,
} from '../../constants/userData';
import { useDependencies, useStores } from '../../context/appContext';
import type { UndoOffer } from '../../stores/toastStore';
import {
  type ChangeResult,
  type Failure,
  isFailure,
} from '../../stores/userData/entryChanges';

type ChangeFeedback = {
  /** Keeps `undoOffer`, or else the Undo of the toast that it replaces. */
  reportFailure: (failure: Failure, undoOffer?: UndoOffer) => void;
  /** Shows `successMessage` after a write. Resolves to false on a failure. */
  reportResult: (
    pendingResult: Promise<ChangeResult<unknown>>,
    successMessage: string,
    undoOfferOnFailure?: UndoOffer,
  ) => Promise<boolean>;
};

/** The haptic effect and the toast that follow a change of user data. */
export function useChangeFeedback(): ChangeFeedback {
  const { t } = useTranslation();
  const { haptics } = useDependencies();
  const { toastStore } = useStores();

  return useMemo(() => {
    function reportFailure(
      { outcome }: Failure,
      undoOffer = toastStore.getState().toast?.undoOffer,
    ): void {
      const message = t(`userData.failure.${outcome}`, {
        stockLimit: MAX_STOCK_ENTRY_COUNT,
        noteLimit: MAX_NOTE_COUNT,
      });
      haptics.playEffect('error');
      toastStore.showToast(
        undoOffer ? `${message} ${undoOffer.description}` : message,
        undoOffer,
      );
    }

    return {
      reportFailure,
      reportResult: async (pendingResult, successMessage, undoOffer) => {
        const result = await pendingResult;
        if (isFailure(result)) reportFailure(result, undoOffer);
        if (result.outcome === 'saved') {
          haptics.playEffect('success');
          toastStore.showToast(successMessage);
        }
        return !isFailure(result);
      },
    };
  }, [haptics, t, toastStore]);
}
