import { strToU8 } from 'fflate';

import { forEachDealBatch } from './dealBatches';
import { createExportFile, writeFileChunks, type ChunkSource } from './fileStreams';
import type { TaskMonitor } from './taskMonitor';
import { readAllDealIds } from '../../db/reportQueries';
import { formatIsoDate } from '../../domain/calendarDate';
import { formatCsvHeader, formatCsvRows } from '../../domain/csv/formatCsv';
import type { Dependencies } from '../dependencies';

export type CsvExportResult = { kind: 'exported'; uri: string } | { kind: 'noDeals' };

export function createCsvSource(
  dependencies: Dependencies,
  dealIds: string[],
  monitor: TaskMonitor,
): ChunkSource {
  return async (writeChunk) => {
    await writeChunk(strToU8(formatCsvHeader()));
    await forEachDealBatch(dependencies, dealIds, async (deals, completedCount) => {
      monitor.setProgress({ stage: 'saving', completedCount, totalCount: dealIds.length });
      await monitor.yieldControl();
      await writeChunk(strToU8(formatCsvRows(deals)));
    });
  };
}

/** Writes every deal, oldest sale first. */
export async function exportDealsCsv(
  dependencies: Dependencies,
  monitor: TaskMonitor,
): Promise<CsvExportResult> {
  const { databaseQueue, fileStore } = dependencies;
  const dealIds = await databaseQueue.runExclusive(readAllDealIds);
  if (dealIds.length === 0) return { kind: 'noDeals' };

  const fileName = `Signover-deals-${formatIsoDate(new Date())}.csv`;
  const uri = await createExportFile(dependencies, fileName, (fileUri) =>
    writeFileChunks(fileStore, fileUri, createCsvSource(dependencies, dealIds, monitor)),
  );
  return { kind: 'exported', uri };
}
