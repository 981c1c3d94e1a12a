import { fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import type { FakeBillingOutcome } from '../../dev/fakeBilling';
import { advanceTime, pressButton, pressControl } from '../../test/interactions';
import { launchApp } from '../../test/renderApp';
import { createTestDependencies } from '../../test/testDependencies';

const SUBSCRIBE_YEARLY = 'Subscribe for $59.99 a year';
const RESTORE = 'Restore purchases';
const PRO_ACTIVE = 'Your subscription is active';

async function renderPaywall(outcome: FakeBillingOutcome) {
  const dependencies = await createTestDependencies();
  dependencies.billing.setOutcome(outcome);
  await launchApp(dependencies, '/paywall');
  return dependencies;
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

describe('plans', () => {
  it("shows the store's prices, the savings, the free count and the renewal terms", async () => {
    await renderPaywall('succeed');

    expect(screen.getByRole('radio', { name: 'Yearly, $59.99 / year, Save 50%' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, $9.99 / month' })).not.toBeChecked();
    expect(screen.getByText('3 of 3 free PDFs left')).toBeOnTheScreen();
    expect(screen.getByText(/Auto-renews until you cancel/)).toBeOnTheScreen();
  });

  it('disables the buttons while the prices load', async () => {
    await renderPaywall('unresponsive');

    expect(screen.getByRole('progressbar', { name: /Getting prices/ })).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeDisabled();
    expect(getButton(RESTORE)).toBeDisabled();
  });

  it('offers Retry when the prices take 20 seconds', async () => {
    await renderPaywall('unresponsive');

    await advanceTime(20_000);

    expect(getButton('Retry')).toBeEnabled();
  });

  it('loads the prices on Retry once the store is reachable', async () => {
    const { billing } = await renderPaywall('unreachable');
    expect(screen.getByText("Couldn't reach the store")).toBeOnTheScreen();

    billing.setOutcome('succeed');
    await pressButton('Retry');

    expect(getButton(SUBSCRIBE_YEARLY)).toBeEnabled();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each([
    ['Terms', '/legal/terms'],
    ['Privacy', '/legal/privacy'],
  ])('links %s to %s', async (name, pathname) => {
    await renderPaywall('succeed');

    await pressControl('link', name);

    expect(routerScreen).toHavePathname(pathname);
  });
});

describe('purchase', () => {
  it('buys the selected plan', async () => {
    const { billing } = await renderPaywall('succeed');
    const purchase = jest.spyOn(billing, 'purchase');

    await pressControl('radio', /^Monthly/);
    await pressButton('Subscribe for $9.99 a month');

    expect(purchase).toHaveBeenCalledWith('monthly');
    expect(screen.getByText(PRO_ACTIVE)).toBeOnTheScreen();
  });

  it('starts one purchase on a double tap', async () => {
    const { billing } = await renderPaywall('timeout');
    const purchase = jest.spyOn(billing, 'purchase');
    const button = getButton(SUBSCRIBE_YEARLY);

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('disables every control but Close until the timeout', async () => {
    await renderPaywall('timeout');

    await pressButton(SUBSCRIBE_YEARLY);
    await advanceTime(19_000);

    expect(getButton('Waiting for the store…')).toBeDisabled();
    expect(getButton(RESTORE)).toBeDisabled();
    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeDisabled();
    expect(getButton('Close')).toBeEnabled();
  });

  it('times out after 20 seconds', async () => {
    await renderPaywall('timeout');

    await pressButton(SUBSCRIBE_YEARLY);
    await advanceTime(20_000);

    expect(screen.getByText('The store is taking too long')).toBeOnTheScreen();
    expect(getButton(SUBSCRIBE_YEARLY)).toBeEnabled();
  });

  it.each([
    ['fail', "The purchase didn't go through"],
    ['cancel', 'Purchase canceled'],
    ['pending', 'Waiting for approval'],
    ['expired', 'That subscription has expired'],
  ] as const)('after the outcome %s shows "%s" and grants nothing', async (outcome, title) => {
    await renderPaywall(outcome);

    await pressButton(SUBSCRIBE_YEARLY);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getButton(SUBSCRIBE_YEARLY)).toBeEnabled();
  });

  it('points to Restore when a paid purchase cannot be cached', async () => {
    const { keyValueStore } = await renderPaywall('succeed');
    jest.spyOn(keyValueStore, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));

    await pressButton(SUBSCRIBE_YEARLY);

    expect(screen.getByText(/If you've paid, tap Restore purchases/)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it.each([
    ['restorable', PRO_ACTIVE],
    ['succeed', 'Nothing to restore'],
    ['expired', 'Nothing to restore'],
    ['fail', "Couldn't restore purchases"],
  ] as const)('after the outcome %s shows "%s"', async (outcome, title) => {
    await renderPaywall(outcome);

    await pressButton(RESTORE);

    expect(screen.getByText(title)).toBeOnTheScreen();
  });
});

describe('already Pro', () => {
  it("opens the store's subscription page", async () => {
    const { billing, systemLinks } = await renderPaywall('subscribed');
    const openUrl = jest.spyOn(systemLinks, 'openUrl');

    await pressButton('Manage subscription');

    expect(openUrl).toHaveBeenCalledWith(billing.manageSubscriptionUrl);
  });
});
