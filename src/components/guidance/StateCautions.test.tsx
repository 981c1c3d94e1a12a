import { fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { StateCautions } from './StateCautions';
import { renderComponent } from '../../../test/renderComponent';

async function renderCautions(props: Partial<ComponentProps<typeof StateCautions>>) {
  const onNotaryPageChange = jest.fn();
  const { user } = await renderComponent(
    <StateCautions
      saleState=""
      isDealer={false}
      hasNotaryPage={false}
      onNotaryPageChange={onNotaryPageChange}
      {...props}
    />,
  );
  return { user, onNotaryPageChange };
}

it('shows only the notary page switch when no caution applies', async () => {
  await renderCautions({ saleState: 'TX' });

  expect(screen.getByRole('switch', { name: 'Add a notary page' })).not.toBeChecked();
  expect(screen.queryByText('Before you sign')).not.toBeOnTheScreen();
  expect(screen.queryByText('Suggested')).not.toBeOnTheScreen();
});

it("names the state's form and advises confirming with the DMV", async () => {
  await renderCautions({ saleState: 'NY' });

  expect(screen.getByText('State form MV-912')).toBeOnTheScreen();
  expect(screen.getByText(/Confirm with your DMV/)).toBeOnTheScreen();
});

it('warns a dealer where as-is sales are limited', async () => {
  await renderCautions({ saleState: 'MD', isDealer: true });

  expect(screen.getByText('As-is sales are limited')).toBeOnTheScreen();
});

it('suggests the notary page without turning it on', async () => {
  const { onNotaryPageChange } = await renderCautions({ saleState: 'WV' });

  expect(screen.getByText('Suggested')).toBeOnTheScreen();
  expect(onNotaryPageChange).not.toHaveBeenCalled();
});

it('reports a change of the switch', async () => {
  const { onNotaryPageChange } = await renderCautions({});

  fireEvent(screen.getByRole('switch'), 'valueChange', true);

  expect(onNotaryPageChange).toHaveBeenCalledWith(true);
});

it('toggles the switch when its label is pressed', async () => {
  const { user, onNotaryPageChange } = await renderCautions({ hasNotaryPage: true });

  await user.press(screen.getByText('Add a notary page'));

  expect(onNotaryPageChange).toHaveBeenCalledWith(false);
});
