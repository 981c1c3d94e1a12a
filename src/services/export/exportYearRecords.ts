import { createCsvSource } from './exportDealsCsv';
import { createExportFile, createFileSource, writeFileChunks } from './fileStreams';
import type { TaskMonitor } from './taskMonitor';
import { createZipSource } from './zipWriter';
import { readCompletedDealIds } from '../../db/reportQueries';
import { createPdfNameGenerator } from '../../domain/report/recordFileNames';
import { ensureCurrentPdf } from '../createDealPdf';
import type { Dependencies } from '../dependencies';

/** Writes a ZIP of the PDFs and the CSV of the deals completed in `year`, and returns its URI. */
export async function exportYearRecords(
  dependencies: Dependencies,
  year: number,
  monitor: TaskMonitor,
): Promise<string> {
  const { databaseQueue, fileStore } = dependencies;
  const dealIds = await databaseQueue.runExclusive((database) =>
    readCompletedDealIds(database, year),
  );
  const generatePdfName = createPdfNameGenerator();

  const zipSource = createZipSource(monitor, async (addEntry) => {
    for (const [completedCount, dealId] of dealIds.entries()) {
      monitor.setProgress({ stage: 'copying', completedCount, totalCount: dealIds.length });
      const { deal, pdfUri } = await ensureCurrentPdf(dependencies, dealId);
      await addEntry(`Bills-of-sale/${generatePdfName(deal)}`, createFileSource(fileStore, pdfUri));
    }
    await addEntry(`Signover-deals-${year}.csv`, createCsvSource(dependencies, dealIds, monitor));
  });
  return createExportFile(dependencies, `Signover-records-${year}.zip`, (uri) =>
    writeFileChunks(fileStore, uri, zipSource),
  );
}
