import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AppDriver } from './AppDriver';

export type TestFile = { name: string; buffer: Buffer };

export function readSampleFile(name: string): TestFile {
  const path = join(__dirname, '../../__tests__/fixtures/import', name);
  return { name, buffer: readFileSync(path) };
}

export function createTextFile(name: string, text: string): TestFile {
  return { name, buffer: Buffer.from(text) };
}

/** Presses the visible Import button or row, and picks `file`. */
export async function chooseImportFile(
  app: AppDriver,
  file: TestFile,
): Promise<void> {
  const pendingChooser = app.page.waitForEvent('filechooser');
  await app.getButton(new RegExp(`^${app.t('import.title')}`)).click();
  const chooser = await pendingChooser;
  await chooser.setFiles({ ...file, mimeType: 'application/octet-stream' });
}

export async function confirmImport(
  app: AppDriver,
  count: number,
): Promise<void> {
  await app.getButton(app.t('import.confirm', { count })).click();
}
