import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { Platform } from 'react-native';

export interface PdfPrinter {
  /**
   * Renders `html` on US Letter pages and returns the URI of a new file in the cache.
   * `html` is a complete document, with a `head` element and no `@page` margin.
   */
  renderPdf(html: string, marginPoints: number): Promise<string>;
  /** Opens the system print dialog. Canceling it is not an error. */
  printPdf(uri: string): Promise<void>;
}

/** iOS reads the margins from the options, and Android reads them from CSS. */
function buildPrintOptions(html: string, marginPoints: number): FilePrintOptions {
  if (Platform.OS === 'ios') {
    return {
      html,
      margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
    };
  }
  return {
    html: html.replace('</head>', `<style>@page { margin: ${marginPoints}pt; }</style></head>`),
    // Without a fixed textZoom, the system font scale resizes the text of the PDF.
    textZoom: 100,
  };
}

/** iOS rejects with this code when the user closes the print dialog. */
function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const devicePdfPrinter: PdfPrinter = {
  async renderPdf(html, marginPoints) {
    const { uri } = await printToFileAsync(buildPrintOptions(html, marginPoints));
    return uri;
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
};
