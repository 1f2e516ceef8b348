import { createToastStore } from '../../src/stores/toastStore';

describe('createToastStore', () => {
  test('drops the Undo of a toast that another replaces', () => {
    const store = createToastStore();
    store.showToast('Marked empty', {
      onUndo: jest.fn(),
      description: 'Undo restores 6.',
    });

    store.showToast('Cache cleared');

    expect(store.getState().toast.undoOffer).toBeUndefined();
  });

  test('gives a repeated message a new id', () => {
    const store = createToastStore();
    store.showToast('Refilled');
    const firstId = store.getState().toast.id;

    store.showToast('Refilled');

    expect(store.getState().toast.id).not.toBe(firstId);
  });
});
