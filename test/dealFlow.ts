import { screen } from '@testing-library/react-native';

import { drawSignature } from './drawSignature';
import { fillField, pressButton } from './interactions';
import type { TestDependencies } from './testDependencies';

/** From Home to Scan. */
export function startDeal() {
  return pressButton(/^(Scan a title|New deal)$/);
}

/** From Home to Review, filled from the fake reader's title. */
export async function scanTitlePhoto() {
  await startDeal();
  await pressButton('Choose photo');
}

/** From Home to an empty Review. */
export async function skipScan() {
  await startDeal();
  await pressButton('Skip scan');
}

/** From Home to Sale Details. */
export async function advanceToSaleDetails() {
  await scanTitlePhoto();
  await fillField('Odometer', '148220');
  await pressButton('Next');
}

/** From Sale Details to Signatures. */
export async function submitSaleDetails() {
  await fillField('Buyer name', 'Marcus Bell');
  await fillField('Price', '3850');
  await pressButton('Next');
}

/** From Home to Signatures. */
export async function advanceToSignatures() {
  await advanceToSaleDetails();
  await submitSaleDetails();
}

export async function signOnPad() {
  await drawSignature(20);
  await pressButton('Accept');
}

/** From Home to the tap on Create PDF. */
export async function completeDeal() {
  await advanceToSignatures();
  await pressButton('Use this signature');
  await signOnPad();
  await pressButton('Create PDF');
}

/** Returns the text of a fake PDF, which is the HTML that was printed. */
export function extractPdfText(html: string) {
  return html.replace(/<style>.*?<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}

export function getPreviewedHtml({ fileStore }: TestDependencies) {
  return Buffer.from(fileStore.files.get(screen.getByTestId('pdf-view').props.uri)).toString();
}

export function getLastSharedPdfText({ sharedFiles }: TestDependencies) {
  return extractPdfText(sharedFiles.at(-1).text);
}
