import { createWorker, OEM, PSM } from 'tesseract.js';

import { readBlob } from './fileStore';
import { splitAtWordGaps } from './splitAtWordGaps';
import { getStandInUrl } from './standInServer';
import type { TitleReader } from '../../src/adapters/titleReader';

const TESSERACT_PARAMETERS = {
  tessedit_pageseg_mode: PSM.SPARSE_TEXT,
  // Sauvola's local threshold, which tolerates uneven light and the security pattern.
  thresholding_method: '2',
  debug_file: '/dev/null',
};

export const browserTitleReader: TitleReader = {
  async recognizeText(imageUri) {
    const worker = await createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: getStandInUrl('packages/tesseract.js/dist/worker.min.js'),
      corePath: getStandInUrl('packages/tesseract.js-core/tesseract-core-simd-lstm.wasm.js'),
      langPath: getStandInUrl('packages/@tesseract.js-data/eng/4.0.0_best_int'),
    });
    try {
      await worker.setParameters(TESSERACT_PARAMETERS);
      const image = await readBlob(imageUri);
      const { data } = await worker.recognize(image, { rotateAuto: true }, { blocks: true });
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap((line) => splitAtWordGaps(line.words));
    } finally {
      await worker.terminate();
    }
  },
};
