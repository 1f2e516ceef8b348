import { SETTINGS_KEY } from '../../src/storage/keys';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  buildStoredValue,
  launchStores,
  relaunchStores,
  STORAGE_ERROR,
} from '../support/stores';

const DEFAULTS = {
  theme: 'system',
  language: 'system',
  ageNoticeAccepted: false,
  stockSort: 'recentlyAdded',
  lastBackup: null,
  backupReminderDismissedAt: null,
  isUnreadableNoticeVisible: false,
  reportedValueHashes: [],
};

const createStorage = value => createMemoryStorage({ [SETTINGS_KEY]: value });

async function readSettings(app) {
  return (await relaunchStores(app)).settingsStore.getState();
}

describe('createSettingsStore', () => {
  test('follows the system on a fresh install', async () => {
    expect((await launchStores()).settingsStore.getState()).toEqual(DEFAULTS);
  });

  test.each([
    ['{"version', {}],
    [buildStoredValue({ theme: 'sepia', language: 'es' }), { language: 'es' }],
  ])('defaults whatever is invalid in %s', async (value, validFields) => {
    const app = await launchStores({ storage: createStorage(value) });

    expect(app.settingsStore.getState()).toEqual({
      ...DEFAULTS,
      ...validFields,
    });
  });

  test('keeps two fast changes across a relaunch', async () => {
    const app = await launchStores();

    void app.settingsStore.changeSettings({ theme: 'dark' });
    void app.settingsStore.changeSettings({ language: 'fr' });

    expect(await readSettings(app)).toMatchObject({
      theme: 'dark',
      language: 'fr',
    });
  });

  test('applies a change at once and reports its failed write', async () => {
    const { settingsStore, storage } = await launchStores();
    storage.setItem.mockRejectedValueOnce(STORAGE_ERROR);

    const write = settingsStore.changeSettings({ theme: 'dark' });

    expect(settingsStore.getState().theme).toBe('dark');
    await expect(write).rejects.toBe(STORAGE_ERROR);
  });

  test('keeps stored settings that it failed to read at launch', async () => {
    const storage = createStorage(buildStoredValue({ language: 'es' }));
    storage.getItem.mockRejectedValueOnce(STORAGE_ERROR);
    const app = await launchStores({ storage });

    await app.settingsStore.changeSettings({ ageNoticeAccepted: true });

    expect((await readSettings(app)).language).toBe('es');
  });

  test('writes nothing over a newer format version', async () => {
    const storage = createStorage(buildStoredValue({}, 2));
    const { settingsStore } = await launchStores({ storage });

    await settingsStore
      .changeSettings({ theme: 'dark' })
      .catch(() => undefined);

    expect(storage.setItem).not.toHaveBeenCalled();
  });
});
