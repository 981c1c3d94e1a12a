import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

// The dynamic import keeps modules that exist only on a phone from loading in the browser.
const PlatformApp = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserApp') : import('./phone/PhoneApp'),
);

function DevApp() {
  return (
    <Suspense>
      <PlatformApp />
    </Suspense>
  );
}

registerRootComponent(DevApp);
