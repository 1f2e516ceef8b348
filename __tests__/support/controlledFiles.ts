import type { PickedFile, TextFile } from '../../src/platform/types';

/** A FileAccess whose picker is cancelled until `selectFile` is called. */
export function createControlledFiles() {
  const savedFiles: TextFile[] = [];
  let selectedFile: PickedFile | null = null;
  return {
    savedFiles,
    /** Sets the picker's result. `byteCount` overrides the content's size. */
    selectFile(
      name: string | null,
      content: string | Uint8Array,
      byteCount?: number,
    ) {
      const bytes = new Uint8Array(Buffer.from(content));
      selectedFile = {
        name,
        byteCount: byteCount ?? bytes.length,
        readBytes: jest.fn(async () => bytes),
      };
      return selectedFile;
    },
    openFile: jest.fn(async readFile => selectedFile && readFile(selectedFile)),
    saveFile: jest.fn(async (file): Promise<'saved' | 'cancelled'> => {
      savedFiles.push(file);
      return 'saved';
    }),
  };
}
