import { strFromU8, unzipSync } from 'fflate';

import { exportYearRecords } from './exportYearRecords';
import { createTaskMonitor } from './taskMonitor';
import { buildCompletedDeal, buildSignedDeal } from '../../../test/builders';
import { CACHE_URI } from '../../../test/memoryFileStore';
import { createTestDependencies, type TestDependencies } from '../../../test/testDependencies';

const PDF_PATH = 'Bills-of-sale/2026-12-19-Bill-of-Sale-2003-Honda-Accord-004352.pdf';
const CSV_PATH = 'Signover-deals-2026.csv';

async function exportEntries(dependencies: TestDependencies) {
  const uri = await exportYearRecords(dependencies, 2026, createTaskMonitor());
  return unzipSync(await dependencies.fileStore.readBytes(uri));
}

describe('exportYearRecords', () => {
  it('holds only the deals that were completed in the year', async () => {
    const dependencies = await createTestDependencies([
      buildCompletedDeal({ id: 'deal-included' }),
      buildCompletedDeal({ id: 'deal-earlier', saleDate: '2025-12-31' }),
      buildSignedDeal({ id: 'deal-signed' }),
    ]);

    const entries = await exportEntries(dependencies);

    expect(Object.keys(entries)).toEqual([PDF_PATH, CSV_PATH]);
    expect(strFromU8(entries[CSV_PATH]).match(/deal-\w+/g)).toEqual(['deal-included']);
  });

  it('numbers the PDFs of a vehicle that was sold twice on one day, in any letter case', async () => {
    const dependencies = await createTestDependencies([
      buildCompletedDeal({ id: 'a' }),
      buildCompletedDeal({ id: 'b', vehicle: { make: 'HONDA' } }),
    ]);

    expect(Object.keys(await exportEntries(dependencies))).toEqual([
      PDF_PATH,
      'Bills-of-sale/2026-12-19-Bill-of-Sale-2003-HONDA-Accord-004352_2.pdf',
      CSV_PATH,
    ]);
  });

  it('rebuilds an outdated PDF', async () => {
    const deal = buildCompletedDeal({ salePrice: 412_500, pdfOutdated: true });

    const entries = await exportEntries(await createTestDependencies([deal]));

    expect(strFromU8(entries[PDF_PATH])).toContain('$4,125.00');
  });

  it('deletes the partial file when a PDF cannot be rebuilt', async () => {
    const dependencies = await createTestDependencies([buildCompletedDeal({ pdfOutdated: true })]);
    jest.spyOn(dependencies.pdfPrinter, 'renderPdf').mockRejectedValue(new Error('Render failed'));

    await expect(exportEntries(dependencies)).rejects.toThrow('Render failed');

    expect(await dependencies.fileStore.listDirectory(`${CACHE_URI}Shared`)).toEqual([]);
  });
});
