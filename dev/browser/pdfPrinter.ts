import { readBlob } from './fileStore';
import { getStandInUrl } from './standInServer';
import type { PdfPrinter } from '../../src/adapters/pdfPrinter';

export const browserPdfPrinter: PdfPrinter = {
  async renderPdf(html, marginPoints) {
    const response = await fetch(getStandInUrl('pdf'), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ html, marginPoints }),
    });
    if (!response.ok) {
      throw new Error(`POST /pdf returned ${response.status}. See the output of npm run dev.`);
    }
    return URL.createObjectURL(await response.blob());
  },

  // The browser's PDF viewer has its own print dialog.
  async printPdf(uri) {
    const pdf = new Blob([await readBlob(uri)], { type: 'application/pdf' });
    window.open(URL.createObjectURL(pdf));
  },
};
