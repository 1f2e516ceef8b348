import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileAccess, PickedFile, TextFile } from './types';

/** The codes of expo-file-system's exceptions on Android and on iOS. */
const CANCELLATION_CODES: unknown[] = [
  'ERR_PICKER_CANCELLED',
  'ERR_FILE_PICKING_CANCELLED',
];

/** `file.name` is the URI's last segment: on Android, often an ID (`msf:12`). */
function getDisplayName(file: File): string | null {
  if (Platform.OS === 'ios') return file.name;
  // A file at the root of a volume has the volume's prefix (`primary:a.csv`).
  return /[^:]+\.[a-z]{3,4}$/i.exec(file.name)?.[0] ?? null;
}

async function openFile<Result>(
  readFile: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  // No MIME type filter: document providers label CSV inconsistently.
  const { result: file } = await File.pickFileAsync({});
  if (!file) return null;
  try {
    return await readFile({
      name: getDisplayName(file),
      byteCount: file.size,
      readBytes: () => file.bytes(),
    });
  } finally {
    // iOS returns a temporary copy; Android returns the user's own file.
    if (Platform.OS === 'ios' && file.exists) file.delete();
  }
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    const { code } = error as { code?: unknown };
    if (CANCELLATION_CODES.includes(code)) return null;
    throw error;
  }
}

/** Returns `name`, or else the first of `name (1)`, `name (2)`… that is unused. */
function findUnusedName(directory: Directory, name: string): string {
  const { name: baseName, ext: extension } = Paths.parse(name);
  let candidate = name;
  for (let suffix = 1; new File(directory, candidate).exists; suffix += 1) {
    candidate = `${baseName} (${suffix})${extension}`;
  }
  return candidate;
}

async function saveFile({
  name,
  mimeType,
  text,
}: TextFile): Promise<'saved' | 'cancelled'> {
  const directory = await pickDirectory();
  if (!directory) return 'cancelled';
  // On a duplicate name iOS throws, while Android creates another document.
  const unusedName =
    Platform.OS === 'ios' ? findUnusedName(directory, name) : name;
  const file = directory.createFile(unusedName, mimeType);
  try {
    file.write(text);
  } catch (error) {
    // A truncated file could be mistaken for a complete backup.
    file.delete();
    throw error;
  }
  return 'saved';
}

export const files: FileAccess = { openFile, saveFile };
