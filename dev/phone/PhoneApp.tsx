import { registerDevMenuItems } from 'expo-dev-client';

import { createDeviceAdapters } from '../../src/adapters/createDeviceAdapters';
import { App } from '../../src/App';
import { createFakeBilling, FAKE_BILLING_OUTCOMES } from '../fakeBilling';

const billing = createFakeBilling();
const adapters = { ...createDeviceAdapters(), billing };

void registerDevMenuItems([
  ...FAKE_BILLING_OUTCOMES.map((outcome) => ({
    name: `Fake store: ${outcome}`,
    callback: () => billing.setOutcome(outcome),
    shouldCollapse: true,
  })),
]);

export default function PhoneApp() {
  return <App adapters={adapters} />;
}
