import type { FileAccess } from '../src/platform/types';

function chooseFile(): Promise<File | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Stands in for the system's file pickers, with a chooser and a download. */
export const browserFiles: FileAccess = {
  async openFile(readFile) {
    const file = await chooseFile();
    if (!file) return null;
    return readFile({
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    });
  },

  async saveFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },
};
