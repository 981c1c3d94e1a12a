import { screen } from '@testing-library/react-native';

import { buildCompletedDeal } from '../builders';
import { getLastSharedPdfText, getPreviewedHtml, signOnPad } from '../dealFlow';
import { readAllDeals } from '../faultInjection';
import { fillField, pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import type { TestDependencies } from '../testDependencies';

let dependencies: TestDependencies;

beforeEach(async () => {
  dependencies = await renderApp({ deals: [buildCompletedDeal()] });
  await pressButton(/2003 Honda Accord/);
});

async function typePrice(text: string) {
  await pressButton('Edit sale');
  await fillField('Price', text);
}

async function savePrice(text: string) {
  await typePrice(text);
  await pressButton('Save');
}

it('check 8: an edited price marks the PDF outdated, and the next share contains it', async () => {
  await savePrice('3700');
  expect(screen.getByText('PDF outdated')).toBeOnTheScreen();

  await pressButton('Update and share PDF');

  expect(getLastSharedPdfText(dependencies)).toContain('$3,700.00');
  expect(screen.queryByText('PDF outdated')).toBeNull();
});

it('states in the rebuilt PDF what changed after signing', async () => {
  await savePrice('3700');

  await pressButton('View PDF');

  expect(getPreviewedHtml(dependencies)).toContain('Sale price was $3,850.00 when signed');
});

it('removes the statement once both parties sign again', async () => {
  await savePrice('3700');

  await pressButton('Sign again');
  await signOnPad();
  await signOnPad();
  await pressButton('Create PDF');

  expect(getPreviewedHtml(dependencies)).toContain('$3,700.00');
  expect(getPreviewedHtml(dependencies)).not.toContain('when signed');
});

it('never stores an invalid edit of a completed deal', async () => {
  await savePrice('');

  expect(screen.getByText('Enter the price')).toBeOnTheScreen();
  expect(await readAllDeals(dependencies)).toEqual([buildCompletedDeal()]);
});

it('does not store a half-typed value by itself', async () => {
  await typePrice('37');

  expect(await readAllDeals(dependencies)).toEqual([buildCompletedDeal()]);
});

it('offers to save an edit on Back', async () => {
  await typePrice('3700');
  await pressButton('Back');

  await pressButton('Save changes');

  expect(screen.getByText('$3,700')).toBeOnTheScreen();
});

it('offers to discard an edit on Back', async () => {
  await typePrice('3700');
  await pressButton('Back');

  await pressButton('Discard changes');

  expect(screen.getByText('$3,850')).toBeOnTheScreen();
});

it('duplicates only the vehicle', async () => {
  await pressButton('More actions');

  await pressButton(/Duplicate as a new deal/);

  expect(screen.getByLabelText('VIN')).toHaveDisplayValue('1HGCM82633A004352');
  expect(screen.getByLabelText('Seller name')).toHaveDisplayValue('');
  expect(await readAllDeals(dependencies)).toHaveLength(2);
});

it("asks for today's mileage on a duplicate", async () => {
  await pressButton('More actions');

  await pressButton(/Duplicate as a new deal/);

  expect(screen.getByText("Is this today's mileage?")).toBeOnTheScreen();
});

it('keeps the deal when its deletion is canceled', async () => {
  await pressButton('More actions');
  await pressButton('Delete deal');

  await pressButton('Cancel');

  expect(await readAllDeals(dependencies)).toHaveLength(1);
});

it('deletes the deal with its files and shared copies', async () => {
  await pressButton('Share PDF');
  await pressButton('More actions');
  await pressButton('Delete deal');

  await pressButton('Delete');

  expect(screen.getByText('No deals yet')).toBeOnTheScreen();
  expect([...dependencies.fileStore.files.keys()]).toEqual([]);
});

it('says that a party who was added later has not signed', async () => {
  await pressButton('Edit buyer');
  await pressButton('Add second buyer');
  await fillField('Second buyer name', 'Ana Peña');

  await pressButton('Save');

  expect(screen.getByText("The second buyer hasn't signed")).toBeOnTheScreen();
});
