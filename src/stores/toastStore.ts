import { createStore, type StoreApi } from 'zustand';

export type Toast = { id: number; message: string; onUndo?: () => void };

export type ToastStore = StoreApi<{ toast: Toast | null }> & {
  /** Replaces the toast on screen. */
  showToast: (message: string, onUndo?: () => void) => void;
  hideToast: () => void;
};

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let toastCount = 0;
  return {
    ...store,
    showToast: (message, onUndo) => {
      toastCount += 1;
      store.setState({ toast: { id: toastCount, message, onUndo } });
    },
    hideToast: () => store.setState({ toast: null }),
  };
}
