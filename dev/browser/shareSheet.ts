import { readBlob } from './fileStore';
import type { ShareSheet } from '../../src/adapters/shareSheet';

/** Downloads the file under the name that a recipient would see. */
export const browserShareSheet: ShareSheet = {
  async shareFile(uri) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await readBlob(uri));
    link.download = decodeURI(uri.slice(uri.lastIndexOf('/') + 1));
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
