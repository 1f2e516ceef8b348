import { createStore, type StoreApi } from 'zustand';

export type Toast = {
  id: number;
  message: string;
  onUndo?: () => void;
  /** What `onUndo` does, for a later failure toast that takes it over. */
  undoDescription?: string;
};

export type ToastStore = StoreApi<{ toast: Toast | null }> & {
  /** Replaces the toast on screen. */
  showToast: (
    message: string,
    onUndo?: () => void,
    undoDescription?: string,
  ) => void;
  hideToast: () => void;
};

export function createToastStore(): ToastStore {
  const store = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  let toastCount = 0;
  return {
    ...store,
    showToast: (message, onUndo, undoDescription) => {
      toastCount += 1;
      store.setState({
        toast: { id: toastCount, message, onUndo, undoDescription },
      });
    },
    hideToast: () => store.setState({ toast: null }),
  };
}
