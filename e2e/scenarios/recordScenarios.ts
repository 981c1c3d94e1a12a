import type { Scenario } from './scenario';

export const visitSalesHistory: Scenario = async (app, inspectState) => {
  const { page, t } = app;
  await page.goto('/?samples=1');
  await inspectState('home', t.home.dealCount(40));
  await page.getByRole('searchbox').fill('honda');
  await inspectState('home-search', t.home.totalOfMatches);
  await page.getByRole('searchbox').fill('zeppelin');
  await inspectState('home-no-match', t.home.noMatchTitle);
  await app.pressButton(t.home.showAllDeals);

  await app.pressRow(t.deal.statuses.draft);
  await inspectState('detail-draft', t.detail.continue);
  await app.pressButton(t.detail.moreActions);
  await inspectState('detail-menu', t.detail.duplicate);
  await app.pressButton(t.detail.delete);
  await inspectState('detail-delete', t.detail.deleteTitle);
  await app.pressButton(t.detail.confirmDelete);
  await inspectState('home-toast', t.home.dealCount(39));

  await app.pressRow(t.deal.pdfOutdated);
  await inspectState('detail-outdated', t.detail.outdatedAfterSigningMessage);
  await app.pressButton(t.signing.signAgain);
  await inspectState('signatures-outdated', t.signing.states.outdated);
  await app.pressButton(t.signing.createPdf);
  await inspectState('signatures-confirm-outdated', t.signing.createAnyway);
  await app.pressButton(t.signing.signAgain);
  await app.pressButton(t.common.close);
  await app.pressButton(t.detail.editSection(t.deal.sections.sale));
  await app.fillField(t.deal.fields.salePrice, '9100');
  await inspectState('sale-section', t.deal.fields.paymentMethod);
  await app.pressButton(t.common.back);
  await inspectState('unsaved-changes', t.common.unsavedTitle);
  await app.pressButton(t.common.discardChanges);
  await app.pressButton(t.detail.editSection(t.report.costsTitle));
  await inspectState('costs', t.report.costHints.purchaseCost);
};

export const visitTaxReport: Scenario = async (app, inspectState) => {
  const { page, t } = app;
  await page.goto('/report');
  await inspectState('report-empty', t.report.emptyTitle);
  await page.goto('/report?samples=1');
  await page.getByRole('radio').nth(1).click();
  await inspectState('report', t.report.title);
  await app.pressButton(new RegExp([1, 2, 3, 4].map(t.report.uncostedCount).join('|')));
  await inspectState('report-missing-costs', t.report.uncostedTitle);
  await app.pressRow('$');
  await app.fillField(t.report.purchaseCost, '95000');
  await app.pressButton(t.common.save);
  await app.expectText(t.report.uncostedTitle);
  await app.pressButton(t.common.back);
  await inspectState('report-loss', t.report.loss);
};

export const visitBackupAndRestore: Scenario = async (app, inspectState) => {
  const { page, t } = app;
  await page.goto('/settings?samples=1');
  await app.pressRow(t.backup.title);
  await inspectState('backup', t.backup.create);
  await app.pressButton(t.backup.create);
  await inspectState('backup-ready', t.backup.readyTitle);
  const { fileName, bytes } = await app.shareFile(t.backup.share);
  await inspectState('backup-shared', t.backup.sharedTitle);
  await app.pressButton(t.common.done);
  await app.pressButton(t.common.back);

  await app.pressRow(t.settings.deleteAll);
  await app.fillField(t.settings.deleteAllPrompt('DELETE'), 'DELETE');
  await inspectState('delete-all', t.settings.deleteAllTitle);
  await app.pressButton(t.settings.deleteAllConfirm);
  await app.pressButton(t.settings.title);
  await app.pressRow(t.backup.title);
  await inspectState('backup-empty', t.backup.newPhone);

  const backupFile = { name: fileName, mimeType: 'application/zip', buffer: bytes };
  await app.chooseFile(t.backup.restore, { ...backupFile, buffer: bytes.subarray(0, 9000) });
  await inspectState('restore-refused', t.backup.problems.damaged.title);
  await app.chooseFile(t.backup.chooseAnotherFile, backupFile);
  await inspectState('restore-preview', t.backup.previewTitle);
  await app.pressButton(t.backup.confirmRestore);
  await inspectState('restore-done', t.backup.restoredTitle);
};
