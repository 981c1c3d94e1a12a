import UPNG from 'upng-js';

import { renderStrokesPng } from '../src/domain/signature/renderStrokesPng';
import type { SignatureImage } from '../src/services/saveSignature';

const LOOPED_STROKE = Array.from({ length: 80 }, (_, index) => ({
  x: 30 + index * 3 + 14 * Math.cos(index / 2),
  y: 60 + 30 * Math.sin(index / 2),
}));

export const SIGNATURE_PNG = renderStrokesPng([LOOPED_STROKE]);

export const BLANK_PNG = new Uint8Array(
  UPNG.encode([new Uint8Array(300 * 100 * 4).fill(255).buffer], 300, 100, 0),
);

export const DRAWN_SIGNATURE: SignatureImage = {
  source: 'drawn',
  cropRect: null,
  pngBytes: SIGNATURE_PNG,
};
