import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { createBrowserAdapters } from './createBrowserAdapters';
import { DevControls } from './DevControls';
import { startFileStoreWorker } from './fileStore';
import { storeRequestedSampleDeals } from './sampleDealsRequest';
import { App } from '../../src/App';

/** Matches the media query of public/index.html. */
const MIN_WIDE_WINDOW_WIDTH = 900;

const adapters = createBrowserAdapters();
const storagePromise = startFileStoreWorker().then(() => storeRequestedSampleDeals(adapters));

export default function BrowserApp() {
  use(storagePromise);
  const { width } = useWindowDimensions();
  return (
    <>
      <App adapters={adapters} />
      {width >= MIN_WIDE_WINDOW_WIDTH && <DevControls />}
    </>
  );
}
