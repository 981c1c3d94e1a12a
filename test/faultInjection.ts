import type { TestDependencies } from './testDependencies';
import { readDeals } from '../src/db/dealRepository';
import { listDealFilePaths } from '../src/domain/deal/dealFiles';
import type { Deal } from '../src/domain/deal/types';
import { cleanUpStorage } from '../src/services/deleteData';
import { openDependencies, type Dependencies } from '../src/services/dependencies';

/** `error` fails one operation. `crash` also fails every later one, as a killed process does. */
export const FAULT_MODES = ['error', 'crash'] as const;
type FaultMode = (typeof FAULT_MODES)[number];

const FILE_OPERATIONS = [
  'hasFile',
  'listDirectory',
  'readBytes',
  'readBase64',
  'writeFile',
  'copyFile',
  'moveFile',
  'deleteFile',
  'deleteDirectory',
  'openForReading',
  'openForWriting',
];
const DATABASE_OPERATIONS = ['executeScript', 'runStatement', 'selectRows'];

/** Fails the file or database operation at `faultIndex`, counted from 0. */
function injectFault(
  { fileStore, database }: TestDependencies,
  faultIndex: number,
  mode: FaultMode,
) {
  const fault = { isEnabled: true, operationCount: 0 };

  function wrapOperation(target, name: string) {
    const runOperation = target[name];
    target[name] = async (...args) => {
      const index = fault.isEnabled ? fault.operationCount++ : -1;
      if (index === faultIndex || (mode === 'crash' && index > faultIndex)) {
        throw new Error(`Injected fault in ${name} at operation ${index}`);
      }
      return runOperation(...args);
    };
  }

  FILE_OPERATIONS.forEach((name) => wrapOperation(fileStore, name));
  DATABASE_OPERATIONS.forEach((name) => wrapOperation(database, name));
  return fault;
}

export function readAllDeals({ databaseQueue }: Dependencies): Promise<Deal[]> {
  return databaseQueue.runExclusive(async (database) => {
    const rows = await database.selectRows<{ id: string }>('SELECT id FROM deals ORDER BY id');
    return readDeals(
      database,
      rows.map((row) => row.id),
    );
  });
}

export interface FaultOutcome {
  dependencies: TestDependencies;
  /** Whether `runTask` resolved in spite of the fault. */
  hasSucceeded: boolean;
  /** The state after a restart. */
  deals: Deal[];
  missingFileUris: string[];
  orphanedFileUris: string[];
}

/** Runs a task once for each of its operations, failing that one, and restarts the app each time. */
export async function collectFaultOutcomes(
  mode: FaultMode,
  createDependencies: () => Promise<TestDependencies>,
  runTask: (dependencies: TestDependencies) => Promise<unknown>,
): Promise<FaultOutcome[]> {
  const outcomes: FaultOutcome[] = [];
  for (let faultIndex = 0; ; faultIndex++) {
    const dependencies = await createDependencies();
    const fault = injectFault(dependencies, faultIndex, mode);
    const [result] = await Promise.allSettled([runTask(dependencies)]);
    fault.isEnabled = false;
    if (fault.operationCount <= faultIndex) return outcomes;

    await cleanUpStorage(await openDependencies(dependencies));
    const deals = await readAllDeals(dependencies);
    const referencedUris = deals
      .flatMap(listDealFilePaths)
      .map(dependencies.fileStore.getDocumentUri);
    const storedUris = [...dependencies.fileStore.files.keys()];
    outcomes.push({
      dependencies,
      hasSucceeded: result.status === 'fulfilled',
      deals,
      missingFileUris: referencedUris.filter((uri) => !storedUris.includes(uri)),
      orphanedFileUris: storedUris.filter((uri) => !referencedUris.includes(uri)),
    });
  }
}
