import { launchSettings } from './launchApp';
import { readImportFixture } from './transfer';
import { finishTransitions, pressButton } from './userActions';

/** Four beers and 15 bottles, with three skipped rows. */
export const SPREADSHEET = readImportFixture('spreadsheet-en.csv');

/** Presses the screen's Import button or row, and picks a file of `content`. */
export async function chooseImportFile(app, content) {
  app.files.selectFile('cellar.csv', content);
  await pressButton(/^Import/);
  await finishTransitions();
}

export async function launchImport(content = SPREADSHEET, options = {}) {
  const app = await launchSettings(options);
  await chooseImportFile(app, content);
  return app;
}

export function createCsvText(header, rowCount, createRow) {
  const rows = Array.from({ length: rowCount }, (_, index) => createRow(index));
  return [header, ...rows].join('\n');
}
