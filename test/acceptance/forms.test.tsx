import { act, fireEvent, screen } from '@testing-library/react-native';

import { AS_IS_CLAUSE } from '../../src/domain/billOfSale/clauses';
import { buildDeal, DEAL_ID } from '../builders';
import { advanceToSaleDetails, scanTitlePhoto, skipScan } from '../dealFlow';
import { readAllDeals } from '../faultInjection';
import {
  advanceTime,
  expectScreenTitle,
  fillField,
  getFieldFrame,
  pressButton,
  selectOption,
} from '../interactions';
import { renderApp } from '../renderApp';

function renderSaleDetails() {
  return renderApp({ deals: [buildDeal()], initialUrl: `/edit/${DEAL_ID}/sale` });
}

describe('Review', () => {
  it('check 3: a wrong check digit blocks Next until "Keep anyway"', async () => {
    await renderApp();
    await scanTitlePhoto();
    await fillField('Odometer', '148220');

    await fillField('VIN', '1HGCM82633A004353');
    await pressButton('Next');
    expect(screen.getByText('This VIN fails its check digit')).toBeOnTheScreen();

    await pressButton('Keep anyway');
    await pressButton('Next');
    expectScreenTitle('Sale details');
  });

  it("blocks Next until the title's reading is confirmed", async () => {
    await renderApp();
    await scanTitlePhoto();

    await pressButton('Next');
    expectScreenTitle('Review fields');

    await pressButton('It still reads this');
    await pressButton('Next');
    expectScreenTitle('Sale details');
  });

  it("questions a reading below the title's only after the field is left", async () => {
    await renderApp();
    await scanTitlePhoto();

    fireEvent.changeText(screen.getByLabelText('Odometer'), '98000');
    expect(screen.queryByText('This is lower than on the title')).toBeNull();

    fireEvent(screen.getByLabelText('Odometer'), 'blur');
    expect(screen.getByText('This is lower than on the title')).toBeOnTheScreen();
  });

  it('asks whether a recent vehicle marked exempt is a trailer or a heavy truck', async () => {
    await renderApp();
    await skipScan();
    await fillField('Year', String(new Date().getFullYear() - 2));

    await selectOption('Odometer status', 'exempt');

    expect(screen.getByText('Is it a trailer, or rated over 16,000 lb?')).toBeOnTheScreen();
  });

  it('fills the vehicle from a typed VIN and says what it matches', async () => {
    await renderApp();
    await skipScan();

    await fillField('VIN', '1hgcm-82633 a004352');

    expect(screen.getByLabelText('Model')).toHaveDisplayValue('Accord');
    expect(getFieldFrame('model')).toHaveTextContent(/from VIN/);
    expect(screen.getByText('Matches a 2003 Honda Accord')).toBeOnTheScreen();
  });

  it('warns when the year disagrees with the VIN', async () => {
    await renderApp();
    await scanTitlePhoto();

    await fillField('Year', '2008');

    expect(screen.getByText(/This VIN belongs to a 2003 Honda Accord/)).toBeOnTheScreen();
  });

  it('does not render the other fields while one is typed in and autosaved', async () => {
    await renderApp();
    await scanTitlePhoto();
    // Each render of a field creates a new change handler.
    const listHandlers = () =>
      ['VIN', 'Make', 'Odometer', 'Seller city'].map(
        (label) => screen.getByLabelText(label).props.onChangeText,
      );
    const handlersBefore = listHandlers();

    await fillField('Seller name', 'Dana W');

    expect(listHandlers()).toEqual(handlersBefore);
  });
});

describe('Sale Details', () => {
  it('check 4: an empty buyer name blocks Next and shows its error', async () => {
    await renderApp();
    await advanceToSaleDetails();
    await fillField('Price', '3850');

    await pressButton('Next');

    expectScreenTitle('Sale details');
    expect(getFieldFrame('buyer.name')).toHaveTextContent(/Enter the buyer's name/);
  });

  it('names the cause of an ambiguous price', async () => {
    await renderSaleDetails();

    await fillField('Price', '3.850');

    expect(screen.getByText(/The commas or periods are unclear/)).toBeOnTheScreen();
  });

  it('warns that a price of 0 prints as a gift', async () => {
    await renderSaleDetails();

    await fillField('Price', '0');

    expect(screen.getByText(/prints as "Gift \/ \$0"/)).toBeOnTheScreen();
  });

  it('shows the as-is clause that the PDF prints', async () => {
    await renderSaleDetails();

    expect(screen.getByText(AS_IS_CLAUSE)).toBeOnTheScreen();
  });

  it('stores the date chosen in the picker', async () => {
    const dependencies = await renderSaleDetails();
    await pressButton(/^Date/);

    act(() => screen.getByTestId('date-picker').props.onChange('2025-12-31'));
    await advanceTime();

    expect(await readAllDeals(dependencies)).toMatchObject([{ saleDate: '2025-12-31' }]);
  });
});
