import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { devicePdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const HTML = '<!DOCTYPE html><html><head></head><body>Bill of Sale</body></html>';
const PDF_URI = 'file:///cache/Print/bill.pdf';

function createCodedError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: PDF_URI, numberOfPages: 1 });
});

afterEach(() => jest.restoreAllMocks());

describe('renderPdf', () => {
  it('passes the margin only as an option on iOS', async () => {
    await devicePdfPrinter.renderPdf(HTML, 36);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: HTML,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    });
  });

  it('passes the margin only as CSS on Android, at a fixed text zoom', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await devicePdfPrinter.renderPdf(HTML, 36);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: expect.stringContaining('<style>@page { margin: 36pt; }</style></head>'),
      textZoom: 100,
    });
  });
});

describe('printPdf', () => {
  it('resolves when the user cancels the print dialog', async () => {
    jest.mocked(printAsync).mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(devicePdfPrinter.printPdf(PDF_URI)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    const error = createCodedError('ERR_PRINTING_JOB_FAILED');
    jest.mocked(printAsync).mockRejectedValue(error);

    await expect(devicePdfPrinter.printPdf(PDF_URI)).rejects.toBe(error);
  });
});
