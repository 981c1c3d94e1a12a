import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { FREE_PDF_LIMIT } from '../../src/domain/billing/freeTier';
import { formatIsoDate } from '../../src/domain/calendarDate';
import { recordFirstPdf } from '../../src/services/billing/pdfAllowance';
import { buildDeal } from '../builders';
import { advanceToSaleDetails, advanceToSignatures, skipScan } from '../dealFlow';
import { readAllDeals } from '../faultInjection';
import { advanceTime, fillField, pressButton } from '../interactions';
import { renderApp, restartApp } from '../renderApp';
import type { TestDependencies } from '../testDependencies';

async function resumeAfterRestart(dependencies: TestDependencies) {
  await restartApp(dependencies);
  await pressButton(/Draft/);
  await pressButton('Continue');
}

it('leaves no draft when the form is untouched', async () => {
  await renderApp();
  await skipScan();

  await pressButton('Close');

  expect(screen.getByText('No deals yet')).toBeOnTheScreen();
});

it('saves the last keystroke when the form is closed', async () => {
  await renderApp();
  await skipScan();

  fireEvent.changeText(screen.getByLabelText('Make'), 'Saab');
  await pressButton('Close');

  expect(screen.getByRole('button', { name: /^Saab, No buyer yet, No price/ })).toBeOnTheScreen();
});

it('saves at once when the app goes to the background', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener);
  const dependencies = await renderApp();
  await skipScan();
  fireEvent.changeText(screen.getByLabelText('Make'), 'Saab');

  await act(async () =>
    addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  await advanceTime(0);

  expect(await readAllDeals(dependencies)).toMatchObject([{ vehicle: { make: 'Saab' } }]);
});

it('resumes in Review after the app is killed', async () => {
  const dependencies = await renderApp();
  await skipScan();
  await fillField('VIN', '1HGCM826');

  await resumeAfterRestart(dependencies);

  expect(screen.getByLabelText('VIN')).toHaveDisplayValue('1HGCM826');
});

it('resumes in Sale Details with a price that does not parse yet', async () => {
  const dependencies = await renderApp();
  await advanceToSaleDetails();
  await fillField('Price', '3.850');

  await resumeAfterRestart(dependencies);

  expect(screen.getByLabelText('Price')).toHaveDisplayValue('3.850');
});

it("resumes in Signatures with the seller's signature kept", async () => {
  const dependencies = await renderApp();
  await advanceToSignatures();
  await pressButton('Use this signature');

  await resumeAfterRestart(dependencies);

  expect(screen.getByLabelText('Signature of DANA WHITLOCK')).toBeOnTheScreen();
  expect(screen.getByLabelText('Signature pad for Marcus Bell')).toBeOnTheScreen();
});

it("keeps what was typed across the system's Back", async () => {
  await renderApp();
  await advanceToSaleDetails();
  fireEvent.changeText(screen.getByLabelText('Buyer name'), 'Marcus');

  act(() => router.back());
  await advanceTime();
  await pressButton('Next');

  expect(screen.getByLabelText('Buyer name')).toHaveDisplayValue('Marcus');
});

describe('when the database cannot be written', () => {
  beforeEach(async () => {
    const { database } = await renderApp();
    await skipScan();
    jest.spyOn(database, 'runStatement').mockRejectedValue(new Error('Disk full'));
    await fillField('Make', 'Saab');
  });

  it('shows a toast and keeps the form', () => {
    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Make')).toHaveDisplayValue('Saab');
  });

  it('asks before the form is closed', async () => {
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

describe('the sale date of a draft that is resumed on a later day', () => {
  const DRAFT = buildDeal({ saleDate: '2025-11-08' });
  const initialUrl = `/edit/${DRAFT.id}/signatures`;

  it('becomes today when it was the default', async () => {
    const dependencies = await renderApp({ deals: [DRAFT], initialUrl });

    expect(await readAllDeals(dependencies)).toMatchObject([
      { saleDate: formatIsoDate(new Date()) },
    ]);
  });

  it('stays when the user chose it', async () => {
    const formMetadata = { ...DRAFT.formMetadata, fieldSources: { saleDate: 'manual' as const } };

    await renderApp({ deals: [{ ...DRAFT, formMetadata }], initialUrl });

    expect(screen.getByText('Nov 8, 2025')).toBeOnTheScreen();
  });
});

it('says on a resumed draft that no free PDF is left', async () => {
  const dependencies = await renderApp({ deals: [buildDeal()] });
  for (let count = 0; count < FREE_PDF_LIMIT; count++) await recordFirstPdf(dependencies);

  await resumeAfterRestart(dependencies);

  expect(screen.getByText('No free PDFs left')).toBeOnTheScreen();
});
