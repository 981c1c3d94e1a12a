import { buildDeal } from '../builders';
import { scanTitlePhoto } from '../dealFlow';
import { renderApp } from '../renderApp';

let mockIsVinTableLoaded = false;

jest.mock('../../src/domain/vin/vinTable.generated.json', () => {
  mockIsVinTableLoaded = true;
  return jest.requireActual('../../src/domain/vin/vinTable.generated.json');
});

it('loads the VIN table at the first scan, not at launch', async () => {
  await renderApp({ deals: [buildDeal()] });
  expect(mockIsVinTableLoaded).toBe(false);

  await scanTitlePhoto();

  expect(mockIsVinTableLoaded).toBe(true);
});
