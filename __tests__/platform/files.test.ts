import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { files } from '../../src/platform/files';

// jest-expo replaces the native module with an in-memory file system.
const directory = new Directory(Paths.document, 'picked');
const BACKUP = { name: 'backup.json', mimeType: 'application/json', text: 'é' };

function createFile(name: string, text = '') {
  const file = new File(directory, name);
  file.create();
  file.write(text);
  return file;
}

function selectFile(name: string, text?: string) {
  const file = createFile(name, text);
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValue({ result: file, canceled: false });
  return file;
}

function listFileTexts() {
  return Object.fromEntries(
    directory.list().map(file => [file.name, file.textSync()]),
  );
}

const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

beforeEach(() => {
  directory.create();
  pickDirectory.mockResolvedValue(directory);
});
afterEach(() => directory.delete());

describe('openFile', () => {
  test('provides the name, size and bytes of the picked file', async () => {
    selectFile('My beers.csv', 'é');

    const result = await files.openFile(async file => ({
      name: file.name,
      byteCount: file.byteCount,
      bytes: [...(await file.readBytes())],
    }));

    expect(result).toEqual({
      name: 'My beers.csv',
      byteCount: 2,
      bytes: [0xc3, 0xa9],
    });
  });

  test('resolves to null when the user cancels', async () => {
    jest
      .spyOn(File, 'pickFileAsync')
      .mockResolvedValue({ result: null, canceled: true });

    expect(await files.openFile(async () => 'read')).toBeNull();
  });

  test.each([
    ['returns without reading', () => Promise.resolve('refused')],
    ['rejects', () => Promise.reject(new Error('Read failed'))],
  ])(
    'deletes the file on iOS only, when readFile %s',
    async (_outcome, readFile) => {
      const file = selectFile('beers.csv');

      await Promise.allSettled([files.openFile(readFile)]);

      expect(file.exists).toBe(Platform.OS === 'android');
    },
  );

  test.each([
    ['primary:beers.csv', 'beers.csv'],
    ['msf:1042', null],
  ])('on Android, the document ID %s gives the name %p', async (id, name) => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    selectFile(id);

    const result = await files.openFile(async file => ({ name: file.name }));
    platform.restore();

    expect(result).toEqual({ name });
  });
});

describe('saveFile', () => {
  test('writes the text in the picked directory', async () => {
    expect(await files.saveFile(BACKUP)).toBe('saved');

    expect(listFileTexts()).toEqual({ 'backup.json': 'é' });
  });

  test('on iOS, numbers the name instead of replacing a file', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'ios');
    createFile('backup.json', 'first');
    createFile('backup (1).json', 'second');

    await files.saveFile(BACKUP);
    platform.restore();

    expect(listFileTexts()).toEqual({
      'backup.json': 'first',
      'backup (1).json': 'second',
      'backup (2).json': 'é',
    });
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'resolves to cancelled on %s',
    async code => {
      pickDirectory.mockRejectedValue(Object.assign(new Error(), { code }));

      expect(await files.saveFile(BACKUP)).toBe('cancelled');
    },
  );

  test('rejects when the directory picker fails', async () => {
    pickDirectory.mockRejectedValue(new Error('No activity'));

    await expect(files.saveFile(BACKUP)).rejects.toThrow('No activity');
  });

  test('rejects and leaves no file when the write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('Disk full');
    });

    await expect(files.saveFile(BACKUP)).rejects.toThrow('Disk full');

    expect(listFileTexts()).toEqual({});
  });
});
