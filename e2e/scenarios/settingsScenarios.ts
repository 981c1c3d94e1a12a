import type { Scenario } from './scenario';

export const visitSettingsAndLegal: Scenario = async (app, inspectState) => {
  const { page, t } = app;
  await page.goto('/no-such-page');
  await inspectState('not-found', t.errors.notFoundTitle);
  await app.pressButton(t.errors.goToDeals);
  await app.pressButton(t.settings.title);

  await app.pressRow(t.settings.profile);
  await app.fillField(t.deal.fields.name, 'Dana Whitlock');
  await app.fillField(t.deal.fields.businessName, 'Whitlock Motors');
  await app.fillField(t.deal.fields.dealerNo, 'P148220');
  await inspectState('profile', t.settings.profileIntro);
  await app.pressButton(t.common.save);

  await app.pressRow(t.settings.legal);
  await inspectState('legal', t.legal.licensesSummary);
  await app.pressRow(t.legal.privacy.summary);
  await inspectState('privacy', t.legal.privacy.sections.storage.heading);
  await app.pressButton(t.common.back);
  await app.pressRow(t.legal.terms.summary);
  await inspectState('terms', t.legal.terms.sections.advice.heading);
  await app.pressButton(t.common.back);
  await app.pressRow(t.legal.licensesTitle);
  await inspectState('licenses', t.legal.stateRulesCredit);
  await app.pressButton(t.common.back);
  await app.pressButton(t.common.back);

  await inspectState('settings', t.settings.profile);
  await app.pressRow(t.settings.language);
  await inspectState('settings-language', t.settings.languageNote);

  await page.goto('/');
  await app.skipScan();
  await inspectState('review-fill-from-profile', t.review.fillFromProfile);
  await app.fillParty('seller', { name: 'Thomas Minh' });
  await inspectState('review-other-seller', t.review.replaceWithProfile);
};

export const visitPaywall: Scenario = async (app, inspectState) => {
  const { page, t } = app;
  const { notices } = t.paywall;

  async function startPurchase(outcome: string) {
    await page.goto(`/paywall?billing=${outcome}`);
    await app.pressButton(t.paywall.plans.yearly.subscribe('$59.99'));
  }

  await page.addInitScript(() => localStorage.setItem('billing.pdfsCreatedFree', '3'));
  await page.goto('/');
  await app.pressButton(t.home.scanTitle);
  await inspectState('scan-free-limit', t.paywall.freeLimit.title);
  await app.pressRow(t.paywall.freeLimit.action);
  await inspectState('paywall', t.paywall.plans.yearly.subscribe('$59.99'));
  await app.pressButton(t.paywall.restore);
  await inspectState('paywall-nothing-to-restore', notices.nothingToRestore.title);

  await page.goto('/paywall?billing=unresponsive');
  await inspectState('paywall-loading', t.paywall.loadingPrices);
  await page.goto('/paywall?billing=unreachable');
  await inspectState('paywall-unreachable', notices.unreachable.title);
  await startPurchase('fail');
  await inspectState('paywall-refused', notices.purchaseRefused.title);
  await startPurchase('cancel');
  await inspectState('paywall-canceled', notices.purchaseCanceled.title);
  await startPurchase('pending');
  await inspectState('paywall-pending', notices.pending.title);
  await startPurchase('timeout');
  await inspectState('paywall-purchasing', t.paywall.purchasing);
  await inspectState('paywall-timeout', notices.timeout.title);
  await startPurchase('succeed');
  await inspectState('paywall-pro', t.paywall.proActive);
};

export const visitStartupFailures: Scenario = async (app, inspectState) => {
  const { page, t } = app;
  // Home formats dates with Intl.
  await page.addInitScript(() =>
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: null }),
  );
  await page.goto('/?samples=1');
  await inspectState('crash', t.errors.crashTitle);

  // SQLite runs in a worker.
  await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
  await page.goto('/');
  await inspectState('database-error', t.errors.databaseTitle);
};
