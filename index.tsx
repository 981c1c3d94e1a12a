import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from './src/adapters/createDeviceAdapters';
import { App } from './src/App';

const adapters = createDeviceAdapters();

function DeviceApp() {
  return <App adapters={adapters} />;
}

registerRootComponent(DeviceApp);
