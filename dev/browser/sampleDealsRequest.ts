import type { Adapters } from '../../src/adapters/adapters';
import { storeSampleDeals } from '../sampleDeals';

const SAMPLES_STORED_KEY = 'samplesStored';

/** Honors `?samples=1` once in each tab, so that a reload keeps edits and deletions. */
export async function storeRequestedSampleDeals(adapters: Adapters): Promise<void> {
  const isRequested = new URLSearchParams(location.search).get('samples') === '1';
  if (!isRequested || sessionStorage.getItem(SAMPLES_STORED_KEY)) return;
  await storeSampleDeals(adapters);
  sessionStorage.setItem(SAMPLES_STORED_KEY, 'true');
}

export function reloadWithSampleDeals(): void {
  sessionStorage.removeItem(SAMPLES_STORED_KEY);
  location.assign('/?samples=1');
}
