import type { FilePicker } from '../../src/adapters/filePicker';

export const browserFilePicker: FilePicker = {
  async pickZipFile() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.zip';
    input.hidden = true;
    document.body.append(input);
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    return file ? URL.createObjectURL(file) : null;
  },

  releasePickedFile: async (uri) => URL.revokeObjectURL(uri),
};
