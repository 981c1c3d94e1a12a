import { collapseWhitespace } from '../../src/domain/text';

export interface PdfContent {
  pageCount: number;
  pageTexts: string[];
  /** The text of all pages. */
  text: string;
}

/** Extracts the text of the PDF in `bytes`, in drawing order, with whitespace collapsed. */
export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  // pdfjs-dist ships only ES modules, and Playwright loads this file as CommonJS.
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // getDocument rejects a Buffer and detaches the array that it receives, so it gets a copy.
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  try {
    const pageTexts: string[] = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      const page = await pdf.getPage(pageNumber);
      const { items } = await page.getTextContent();
      const fragments = items.map((item) =>
        'str' in item ? item.str + (item.hasEOL ? ' ' : '') : '',
      );
      pageTexts.push(collapseWhitespace(fragments.join('')));
    }
    return { pageCount: pdf.numPages, pageTexts, text: pageTexts.join(' ') };
  } finally {
    await pdf.destroy();
  }
}
