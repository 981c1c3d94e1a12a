import { screen } from '@testing-library/react-native';

import { NextSteps } from './NextSteps';
import { renderComponent } from '../../../test/renderComponent';
import type { StateCode } from '../../domain/usStates';

function renderNextSteps(saleState: StateCode | '') {
  return renderComponent(<NextSteps saleState={saleState} saleDate="2026-12-19" />);
}

it('shows the general steps without a sale state', async () => {
  await renderNextSteps('');

  expect(screen.getByText('Sign the title over')).toBeOnTheScreen();
  expect(screen.getByText('Report the sale')).toBeOnTheScreen();
  expect(screen.getByText('Keep a copy')).toBeOnTheScreen();
});

it('shows the due date and the form of the notice of sale', async () => {
  await renderNextSteps('FL');

  expect(screen.getByText('Report the sale by Jan 18, 2027')).toBeOnTheScreen();
  expect(screen.getByText(/Notice of Sale \(form HSMV 82050\) within 30 days/)).toBeOnTheScreen();
});

it('refers to the DMV when the deadline is unknown', async () => {
  await renderNextSteps('MN');

  expect(screen.getByText(/Ask your DMV for the deadline/)).toBeOnTheScreen();
});

it('opens the source of a fact', async () => {
  const { adapters, user } = await renderNextSteps('VA');
  const openUrl = jest.spyOn(adapters.systemLinks, 'openUrl');

  await user.press(screen.getByRole('link', { name: 'Official source: dmv.virginia.gov' }));

  expect(openUrl).toHaveBeenCalledWith('https://dmv.virginia.gov/vehicles/buy-sell');
});

it('shows a message when a source cannot be opened', async () => {
  const { adapters, user } = await renderNextSteps('MN');
  jest.spyOn(adapters.systemLinks, 'openUrl').mockRejectedValue(new Error('No URL handler'));

  await user.press(screen.getByRole('link'));

  expect(await screen.findByText("Couldn't open the link")).toBeOnTheScreen();
});
