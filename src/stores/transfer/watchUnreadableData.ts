import { hashText } from '../../domain/text';
import type { UserDataStores } from '../userData/UserDataStores';

/**
 * Turns the notice on once for each unreadable value. The flag is a setting, so
 * it persists after a write replaces the value. Returns an unsubscribe function.
 */
export function watchUnreadableData({
  settingsStore,
  stockStore,
  noteStore,
}: UserDataStores): () => void {
  function reportValues(valuesByKey: ReadonlyMap<string, string>): void {
    const reportedHashes = new Set(
      settingsStore.getState().reportedValueHashes,
    );
    const newHashes = [...valuesByKey]
      .map(([key, value]) => hashText(key + value))
      .filter(hash => !reportedHashes.has(hash));
    if (newHashes.length === 0) return;
    settingsStore
      .changeSettings({
        isUnreadableNoticeVisible: true,
        reportedValueHashes: [...reportedHashes, ...newHashes],
      })
      // After a failed write, the notice still shows until the app closes.
      .catch(() => undefined);
  }

  const unsubscribers = [stockStore, noteStore].map(store =>
    store.subscribe((state, previousState) => {
      if (state.hasUnreadableData && !previousState.hasUnreadableData) {
        reportValues(store.getUnreadableValues());
      }
    }),
  );
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
