import { reloadAppAsync } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceAdapters } from '../../src/adapters/createDeviceAdapters';
import { App } from '../../src/App';
import { createFakeBilling, FAKE_BILLING_OUTCOMES } from '../fakeBilling';
import { storeSampleDeals } from '../sampleDeals';

const billing = createFakeBilling();
const adapters = { ...createDeviceAdapters(), billing };

async function loadSampleDeals(): Promise<void> {
  await storeSampleDeals(adapters);
  await reloadAppAsync();
}

void registerDevMenuItems([
  { name: 'Load sample deals', callback: loadSampleDeals, shouldCollapse: true },
  ...FAKE_BILLING_OUTCOMES.map((outcome) => ({
    name: `Fake store: ${outcome}`,
    callback: () => billing.setOutcome(outcome),
    shouldCollapse: true,
  })),
]);

export default function PhoneApp() {
  return <App adapters={adapters} />;
}
