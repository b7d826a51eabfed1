import type { FileTransfer, PickedFile } from '../../src/services/types';
import { throwIfFailing } from './faults';

function createPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    deleteCopy: async () => undefined,
  };
}

/** Downloads instead of sharing, and picks with the browser's file chooser. */
export const browserFileTransfer: FileTransfer = {
  async shareFile(fileName, text) {
    throwIfFailing('export');
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text]));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
  pickFile: () =>
    new Promise(resolve => {
      throwIfFailing('pick');
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        resolve(file ? createPickedFile(file) : null);
      });
      input.click();
    }),
  deleteCachedFiles: async () => undefined,
};
