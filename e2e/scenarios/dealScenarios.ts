import type { Route } from '@playwright/test';
import sharp from 'sharp';

import type { Scenario } from './scenario';
import { HONDA_PHOTO_PATH } from '../support/AppPage';

export const visitScannedDeal: Scenario = async (app, inspectState) => {
  const { page, t } = app;
  await page.goto('/');
  await inspectState('home-empty', t.home.emptyTitle);
  await app.pressButton(t.home.scanTitle);
  await inspectState('scan', t.scan.title);

  // The reader cannot finish until its script is served.
  const readerRoute = new Promise<Route>((resolve) =>
    page.context().route(/worker\.min\.js/, resolve, { times: 1 }),
  );
  await app.chooseFile(t.scan.choosePhoto, HONDA_PHOTO_PATH);
  await inspectState('scan-reading', t.scan.reading);
  await (await readerRoute).continue();
  await inspectState('review', t.review.comparePhoto);
  await inspectState('review-seller', t.form.addParty.coSeller);
  await app.pressRow(t.review.comparePhoto);
  await page.getByRole('button', { name: t.photo.zoomIn }).waitFor();
  await inspectState('photo', t.scan.photoNames.title);
  await app.pressButton(t.common.back);
  await app.fillField(t.deal.fields.odometer, '98000');
  await inspectState('review-low-reading', t.review.warnings.odometerBelowTitle.confirm);
  await app.fillField(t.deal.fields.odometer, '148220');
  await app.pressButton(t.common.next);

  await app.pressButton(t.barcode.titles.license);
  await inspectState('barcode', t.barcode.instructions.license);
  await app.pressButton('Scan payload');
  await inspectState('barcode-unrecognized', t.barcode.unrecognized.license);
  await app.pressButton('Scan sample');
  await app.fillField(t.deal.fields.salePrice, '3850');
  await inspectState('sale', t.barcode.titles.license);
  await inspectState('sale-terms', t.sale.asIsTitle);
  await app.pressButton(t.common.next);

  await inspectState('signatures-photo', t.signing.cropInstructions);
  await app.selectHondaSignature();
  await inspectState('signatures-crop', t.signing.cropInstructions);
  await app.pressButton(t.photo.adjust);
  await inspectState('signatures-crop-buttons', t.signing.cropPreview);
  await app.pressButton(t.signing.useSignature);
  await app.pressButton(t.signing.accept);
  await inspectState('signatures-too-short', t.signing.tooShort);
  await app.drawSignature();
  await inspectState('signatures-pad', t.signing.signAgain);
  await app.pressButton(t.signing.accept);
  await app.expectSigned('buyer');
  await inspectState('signatures-done', t.signing.title);

  await app.pressButton(t.signing.createPdf);
  await page.getByRole('img', { name: t.preview.title }).locator('img[src]').waitFor();
  await inspectState('preview', t.preview.savedTitle);
  await inspectState('preview-next-steps', t.guidance.confirmWithDmv);
  await app.pressButton(t.common.done);
  await app.pressRow('Honda Accord');
  await inspectState('detail', t.detail.viewPdf);
  await inspectState('detail-end', t.report.costsEmpty);
};

export const visitScanFailures: Scenario = async (app, inspectState) => {
  const { page, t } = app;
  await page.goto('/?camera=denied');
  await app.pressButton(t.home.scanTitle);
  await app.pressButton(t.scan.takePhoto);
  await inspectState('scan-camera-denied', t.scan.cameraDeniedTitle);

  const buffer = await sharp(HONDA_PHOTO_PATH).resize(500).blur(12).toBuffer();
  await app.chooseFile(t.scan.choosePhoto, { name: 'blurred.jpg', mimeType: 'image/jpeg', buffer });
  await inspectState('scan-unreadable', t.scan.unreadable);
  await app.pressButton(t.scan.typeFields);
  await app.pressButton(t.barcode.titles.vin);
  await inspectState('barcode-camera-denied', t.barcode.deniedMessage);
};

export const visitCoOwnedTitle: Scenario = async (app, inspectState) => {
  const { page, t } = app;
  await page.setContent(`<pre style="font: 20px/2 sans-serif">
    OWNER
    DANA WHITLOCK AND
    NADIA STOLTZ
    1420 ALDER ST
    AUSTIN TX 78745</pre>`);
  const photo = { name: 'title.png', mimeType: 'image/png', buffer: await page.screenshot() };

  await page.goto('/');
  await app.pressButton(t.home.scanTitle);
  await app.chooseFile(t.scan.choosePhoto, photo);
  await inspectState('review-co-owner', t.review.coOwnerTitle);
  await app.pressButton(t.review.addCoOwner);
  await inspectState('review-second-seller', t.deal.roles.coSeller);
};

export const visitDealerDeal: Scenario = async (app, inspectState) => {
  const { page, t } = app;
  const { fields } = t.deal;
  await page.goto('/');
  await app.skipScan();
  await app.pressButton(t.common.next);
  await inspectState('review-errors', t.form.errors.required.vin);
  await app.fillField(fields.vin, '1HGCM82633A004353');
  await inspectState('review-check-digit', t.review.warnings.vinCheckDigit.title);
  await app.fillField(fields.vin, '1HGCM82633A004352');
  await app.fillField(fields.year, '2019');
  await app.selectOption(fields.odometerStatus, 'exempt');
  await inspectState('review-mismatch-and-exemption', t.review.warnings.exemptionNotByAge.fix);
  await app.pressButton(t.review.warnings.exemptionNotByAge.fix);
  await app.fillField(fields.year, '2003');
  await app.fillField(fields.odometer, '148220');
  await app.selectOption(fields.titleBrand, 'rebuilt');
  await app.fillParty('seller', {
    businessName: 'Whitlock Motors of Greater New Orleans LLC',
    name: 'Dana Whitlock',
    state: 'LA',
  });
  await app.fillField(fields.dealerNo, 'UD-148220');
  await inspectState('review-business', t.form.signerName);
  await app.pressButton(t.form.addParty.coSeller);
  await app.fillParty('coSeller', {
    name: 'Maximiliano Bartholomew Fernández de la Vega-Whitlock',
  });
  await app.pressButton(t.form.removeParty(t.deal.roles.coSeller));
  await inspectState('review-remove-party', t.form.removeMessage);
  await app.pressButton(t.common.cancel);
  await app.pressButton(t.common.next);

  await app.fillField(fields.salePrice, '3.850');
  await app.pressButton(t.common.next);
  await inspectState('sale-errors', t.form.errors.nameRequired(t.deal.roles.buyer));
  await app.fillParty('buyer', { name: 'Marcus Bell' });
  await app.fillField(fields.salePrice, '0');
  await app.fillField(fields.notes, 'Two keys and the service records are included.');
  await inspectState('sale-gift-and-cautions', t.guidance.cautionsTitle);
  await app.pressButton(t.common.next);

  await app.pressButton(t.signing.createPdf);
  await inspectState('signatures-missing', t.signing.signatureRequired(t.deal.roles.seller));
  await app.pressButton(t.signing.useTitle);
  await inspectState('signatures-add-photo', t.signing.addPhotoTitle);
};
