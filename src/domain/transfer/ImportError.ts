/** Why a file is refused as a whole, with the values that its message shows. */
export type ImportRefusal =
  | { kind: 'emptyFile' }
  | { kind: 'fileTooLarge'; maxMegabytes: number }
  | { kind: 'tooManyRows'; maxRowCount: number }
  /** A workbook, any other binary file, or text in another encoding. */
  | { kind: 'notUtf8' }
  | { kind: 'noNameColumn'; headers: string[] }
  /** The end of the cell is unknown, and so is every row after it. */
  | { kind: 'unbalancedQuote'; rowNumber: number }
  /** Invalid JSON, or JSON that is neither a backup nor an array of objects. */
  | { kind: 'unreadableJson' }
  | { kind: 'damagedBackup' }
  | { kind: 'newerBackup' }
  /** `count` is the total that the import would reach. */
  | { kind: 'stockLimit' | 'noteLimit'; count: number; maxCount: number }
  /** The stock would be larger than its storage key can hold. */
  | { kind: 'stockSizeLimit' }
  /** The system could not read the file. */
  | { kind: 'readFailed' }
  | { kind: 'userDataNotLoaded' };

export class ImportError extends Error {
  constructor(readonly refusal: ImportRefusal) {
    super(`Import refused: ${refusal.kind}`);
    this.name = 'ImportError';
  }
}
