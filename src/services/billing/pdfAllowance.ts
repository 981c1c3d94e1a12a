import { Mutex } from 'async-mutex';

import type { KeyValueStore } from '../../adapters/keyValueStore';
import { grantsPro } from '../../domain/billing/entitlement';
import { allowsFirstPdf, getFreePdfsLeft, type PdfAllowance } from '../../domain/billing/freeTier';
import type { Dependencies } from '../dependencies';
import { readCachedEntitlement } from './entitlementCache';

/** Excludes `billing`, so that a PDF never waits for the store. */
type AllowanceDependencies = Pick<Dependencies, 'keyValueStore'>;

const FREE_PDF_COUNT_KEY = 'billing.pdfsCreatedFree';
const counterMutex = new Mutex();

async function readFreePdfCount(keyValueStore: KeyValueStore): Promise<number> {
  const count = Number(await keyValueStore.getItem(FREE_PDF_COUNT_KEY));
  return Number.isInteger(count) && count > 0 ? count : 0;
}

export async function getPdfAllowance({
  keyValueStore,
}: AllowanceDependencies): Promise<PdfAllowance> {
  const [cached, freePdfCount] = await Promise.all([
    readCachedEntitlement(keyValueStore),
    readFreePdfCount(keyValueStore),
  ]);
  return { isPro: grantsPro(cached, new Date()), freePdfsLeft: getFreePdfsLeft(freePdfCount) };
}

export async function canCreateFirstPdf(dependencies: AllowanceDependencies): Promise<boolean> {
  return allowsFirstPdf(await getPdfAllowance(dependencies));
}

/** Uses one free PDF unless the user is Pro. Call it after the PDF's file and row are stored. */
export async function recordFirstPdf({ keyValueStore }: AllowanceDependencies): Promise<void> {
  if (grantsPro(await readCachedEntitlement(keyValueStore), new Date())) return;
  await counterMutex.runExclusive(async () => {
    const freePdfCount = await readFreePdfCount(keyValueStore);
    await keyValueStore.setItem(FREE_PDF_COUNT_KEY, String(freePdfCount + 1));
  });
}
