import { createStore, type StoreApi } from 'zustand';

export type UndoOffer = {
  onUndo: () => void;
  /** What `onUndo` does, for a later failure toast that keeps the offer. */
  description: string;
};

export type Toast = { id: number; message: string; undoOffer?: UndoOffer };

export type ToastStore = StoreApi<{ toast: Toast | null }> & {
  /** Replaces the toast on screen. */
  showToast: (message: string, undoOffer?: UndoOffer) => void;
  hideToast: () => void;
};

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let toastCount = 0;
  return {
    ...store,
    showToast: (message, undoOffer) => {
      toastCount += 1;
      store.setState({ toast: { id: toastCount, message, undoOffer } });
    },
    hideToast: () => store.setState({ toast: null }),
  };
}
