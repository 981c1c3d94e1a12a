import type { z } from 'zod/v3';

import { BackupError, type BackupProblem } from './backupError';
import {
  assertDealCount,
  assertDealFilePaths,
  FORMAT_VERSION,
  type BackupManifest,
} from './backupFormat';
import { dealSchema, manifestHeaderSchema, manifestSchema } from './backupSchemas';
import type { Deal } from '../deal/types';

function parseJson<Value>(json: string, schema: z.ZodType<Value>, problem: BackupProblem): Value {
  try {
    const value: Value = JSON.parse(json);
    // zod's own output reorders keys, which would change the text of the JSON columns.
    schema.parse(value);
    return value;
  } catch (error) {
    throw new BackupError(problem, `Invalid JSON entry: ${String(error)}`, { cause: error });
  }
}

export function parseManifest(json: string): BackupManifest {
  const { formatVersion } = parseJson(json, manifestHeaderSchema, 'notBackup');
  if (formatVersion > FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  const manifest = parseJson(json, manifestSchema, 'damaged');
  assertDealCount(manifest.dealIds.length);
  return manifest;
}

export function parseDealEntry(json: string, dealId: string): Deal {
  const deal = parseJson(json, dealSchema, 'damaged');
  if (deal.id !== dealId) {
    throw new BackupError('damaged', `The entry of deal ${dealId} has the id ${deal.id}`);
  }
  assertDealFilePaths(deal);
  return deal;
}
