import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { FakeBillingOutcome } from '../../dev/fakeBilling';
import { getPdfAllowance, recordFirstPdf } from '../../src/services/billing/pdfAllowance';
import { buildCompletedDeal, buildSignedDeal, DEAL_ID } from '../builders';
import { completeDeal, getPreviewedHtml, startDeal } from '../dealFlow';
import { advanceTime, expectScreenTitle, pressButton, pressControl } from '../interactions';
import { launchApp, renderApp } from '../renderApp';
import { createTestDependencies } from '../testDependencies';

const SUBSCRIBE = 'Subscribe for $59.99 a year';
const SIGNATURES_URL = `/edit/${DEAL_ID}/signatures`;

async function renderWithoutFreePdfs(
  initialUrl: string,
  outcome: FakeBillingOutcome,
  deal = buildSignedDeal(),
) {
  const dependencies = await createTestDependencies([deal]);
  for (let index = 0; index < 3; index++) await recordFirstPdf(dependencies);
  dependencies.billing.setOutcome(outcome);
  await launchApp(dependencies, initialUrl);
  return dependencies;
}

async function openPaywallFromSignatures(outcome: FakeBillingOutcome) {
  const dependencies = await renderWithoutFreePdfs(SIGNATURES_URL, outcome);
  await pressButton('Create PDF');
  return dependencies;
}

it('check 9: the fourth PDF opens the Paywall, and a purchase allows it', async () => {
  const dependencies = await renderApp();
  for (let index = 0; index < 3; index++) {
    await completeDeal();
    await pressButton('Done');
  }

  await completeDeal();
  expect(screen.getByText('0 of 3 free PDFs left')).toBeOnTheScreen();
  await pressButton(SUBSCRIBE);

  expect(getPreviewedHtml(dependencies)).toContain('Marcus Bell');
});

describe('the Paywall during a deal', () => {
  it('keeps the signed deal when it is closed', async () => {
    const { billing } = await openPaywallFromSignatures('succeed');

    await pressButton('Close');
    billing.setOutcome('subscribed');
    await advanceTime();
    await pressButton('Create PDF');

    expectScreenTitle('Bill of sale');
  });

  it('continues to the PDF after a restore', async () => {
    await openPaywallFromSignatures('restorable');

    await pressButton('Restore purchases');

    expectScreenTitle('Bill of sale');
  });

  it.each(['timeout', 'pending'] as const)(
    'continues to the PDF when a purchase completes after the outcome %s',
    async (outcome) => {
      const { billing } = await openPaywallFromSignatures(outcome);
      await pressButton(SUBSCRIBE);
      await advanceTime(30_000);

      billing.setOutcome('succeed');
      await advanceTime();

      expectScreenTitle('Bill of sale');
    },
  );

  it('leaves the terms open when a purchase completes behind them', async () => {
    const { billing } = await openPaywallFromSignatures('pending');
    await pressButton(SUBSCRIBE);
    await pressControl('link', 'Terms');

    billing.setOutcome('succeed');
    await advanceTime();
    await pressButton('Back');

    expectScreenTitle('Bill of sale');
  });
});

describe('the free count', () => {
  it('is unchanged by a failed PDF', async () => {
    const dependencies = await renderApp({
      deals: [buildSignedDeal()],
      initialUrl: SIGNATURES_URL,
    });
    jest.spyOn(dependencies.pdfPrinter, 'renderPdf').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Create PDF');

    expect(screen.getByText(/Couldn't create the PDF/)).toBeOnTheScreen();
    expect(await getPdfAllowance(dependencies)).toMatchObject({ freePdfsLeft: 3 });
  });

  it('drops by one on a double tap', async () => {
    const dependencies = await renderApp({
      deals: [buildSignedDeal()],
      initialUrl: SIGNATURES_URL,
    });
    const button = screen.getByRole('button', { name: 'Create PDF' });

    // One act, so that both taps arrive before the render that disables the button.
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(await getPdfAllowance(dependencies)).toMatchObject({ freePdfsLeft: 2 });
  });

  it('is announced at the start of a deal once it is 0', async () => {
    await renderWithoutFreePdfs('/', 'succeed');

    await startDeal();

    expect(screen.getByText('No free PDFs left')).toBeOnTheScreen();
  });

  it('is not announced to a Pro user', async () => {
    await renderWithoutFreePdfs('/', 'subscribed');

    await startDeal();

    expect(screen.queryByText('No free PDFs left')).not.toBeOnTheScreen();
  });
});

it.each([false, true])(
  're-shares without calling Billing when pdfOutdated is %s',
  async (pdfOutdated) => {
    const deal = buildCompletedDeal({ pdfOutdated });
    const { billing, sharedFiles } = await renderWithoutFreePdfs(
      `/deals/${DEAL_ID}`,
      'succeed',
      deal,
    );
    const methodNames = ['getProducts', 'purchase', 'restore', 'getEntitlement'] as const;
    const spies = methodNames.map((methodName) => jest.spyOn(billing, methodName));

    await pressButton(/share PDF/i);

    expect(sharedFiles).toHaveLength(1);
    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  },
);

describe('the entitlement refresh', () => {
  it('does not delay a PDF while the store is unresponsive', async () => {
    const dependencies = await createTestDependencies([buildSignedDeal()]);
    dependencies.billing.setOutcome('unresponsive');
    await launchApp(dependencies, SIGNATURES_URL);

    await pressButton('Create PDF');

    expectScreenTitle('Bill of sale');
  });

  it('runs on return to the foreground', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { billing } = await renderWithoutFreePdfs('/paywall', 'succeed');
    await billing.purchase('monthly');

    for (const [eventName, listener] of [...addEventListener.mock.calls]) {
      if (eventName === 'change') act(() => listener('active'));
    }
    await advanceTime();

    expect(screen.getByText('Your subscription is active')).toBeOnTheScreen();
  });
});

describe('Restore purchases in Settings', () => {
  it.each([
    ['restorable', /Signover Pro is restored/],
    ['succeed', /Nothing to restore/],
    ['unreachable', /Couldn't reach the store/],
  ] as const)('reports the outcome %s in a toast', async (outcome, message) => {
    await renderWithoutFreePdfs('/settings', outcome);

    await pressButton('Restore purchases');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
