import { fireEvent, screen } from '@testing-library/react-native';

import { buildCompletedDeal, buildDeal } from '../builders';
import { advanceTime, fillField, pressButton, pressControl } from '../interactions';
import { renderApp } from '../renderApp';

const SEARCH_LABEL = 'Search VIN, buyer or make';

const DEALS = [
  buildCompletedDeal({
    id: 'a',
    saleDate: '2025-01-01',
    salePrice: 385_000,
    buyer: { name: 'ANA PEÑA' },
  }),
  buildCompletedDeal({ id: 'b', saleDate: '2025-12-31', salePrice: 940_050 }),
  buildDeal({ id: 'c', saleDate: '2026-01-01', salePrice: 2_190_000 }),
];

function listDealRows() {
  return screen.queryAllByRole('button', { name: /Honda Accord/ });
}

it('check 11: filtering by 2025 totals its two deals', async () => {
  await renderApp({ deals: DEALS });

  await pressControl('radio', '2025');

  expect(screen.getByText('2 deals')).toBeOnTheScreen();
  expect(screen.getByText('$13,250.50')).toBeOnTheScreen();
  expect(listDealRows()).toHaveLength(2);
});

it('says how many of the totaled deals are not completed', async () => {
  await renderApp({ deals: DEALS });

  expect(screen.getByText('1 not completed')).toBeOnTheScreen();
});

it('groups deals by month, newest first', async () => {
  await renderApp({ deals: DEALS });

  const months = screen
    .getAllByRole('heading', { name: /\d{4}/ })
    .map((heading) => heading.props.children);
  expect(months).toEqual(['January 2026', 'December 2025', 'January 2025']);
});

it('lists and totals only the matches of a search', async () => {
  await renderApp({ deals: DEALS });

  await fillField(SEARCH_LABEL, 'pena');

  expect(listDealRows()).toHaveLength(1);
  expect(screen.getByText('1 deal')).toBeOnTheScreen();
});

it('leads from a search without a match back to all deals', async () => {
  await renderApp({ deals: DEALS });
  await fillField(SEARCH_LABEL, 'zeppelin');
  expect(screen.getByText('No matching deals')).toBeOnTheScreen();

  await pressButton('Show all deals');

  expect(listDealRows()).toHaveLength(3);
});

it('loads the next page at the end of the list', async () => {
  await renderApp({
    deals: Array.from({ length: 50 }, (_, index) => buildDeal({ id: `deal-${index}` })),
  });
  const countLoadedDeals = () => screen.getByTestId('deal-list').props.data[0].data.length;
  expect(countLoadedDeals()).toBeLessThan(50);

  fireEvent(screen.getByTestId('deal-list'), 'endReached');
  await advanceTime();

  expect(countLoadedDeals()).toBe(50);
});

it('starts one deal for a double tap on "New deal"', async () => {
  await renderApp({ deals: DEALS });
  const button = screen.getByRole('button', { name: 'New deal' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  await pressButton('Close');

  expect(listDealRows()).toHaveLength(3);
});
