import { parse } from 'papaparse';

import { exportDealsCsv } from './exportDealsCsv';
import { createTaskMonitor, TaskCanceledError } from './taskMonitor';
import { createCancelingMonitor } from '../../../test/backupArchives';
import { buildDeal } from '../../../test/builders';
import { createTestDependencies } from '../../../test/testDependencies';

/** More than two batches. */
const DEAL_IDS = Array.from({ length: 450 }, (_, index) => `deal-${1000 + index}`);
const DEALS = DEAL_IDS.map((id) => buildDeal({ id }));

describe('exportDealsCsv', () => {
  it('writes one row for each deal across batches', async () => {
    const dependencies = await createTestDependencies(DEALS);

    const { uri } = await exportDealsCsv(dependencies, createTaskMonitor());

    const csv = Buffer.from(await dependencies.fileStore.readBytes(uri)).toString();
    const { data } = parse(csv, { header: true, skipEmptyLines: true });
    expect(data.map((row) => row['Deal ID'])).toEqual(DEAL_IDS);
  });

  it('deletes the partial file when it is canceled', async () => {
    const dependencies = await createTestDependencies(DEALS);

    const result = exportDealsCsv(dependencies, createCancelingMonitor('saving'));

    await expect(result).rejects.toThrow(TaskCanceledError);
    expect([...dependencies.fileStore.files.keys()]).toEqual([]);
  });
});
