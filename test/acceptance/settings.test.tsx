import { screen } from '@testing-library/react-native';

import { loadSellerProfile, saveSellerProfile } from '../../src/services/sellerProfile';
import { darkColors } from '../../src/theme/colors';
import { buildCompletedDeal, buildParty } from '../builders';
import { completeDeal, scanTitlePhoto, skipScan } from '../dealFlow';
import { expectScreenTitle, fillField, pressButton, pressControl } from '../interactions';
import { launchApp, renderApp, restartApp } from '../renderApp';
import { createTestDependencies } from '../testDependencies';

describe('Delete all data', () => {
  it('check 12: typing DELETE empties Home and leaves no photo or PDF', async () => {
    const { fileStore } = await renderApp();
    await completeDeal();
    await pressButton('Share');
    await pressButton('Done');
    await pressButton('Settings');
    await pressButton('Delete all data');

    await fillField('Type DELETE to confirm', 'DELETE');
    await pressButton('Delete everything');

    expect(screen.getByText('No deals yet')).toBeOnTheScreen();
    expect([...fileStore.files.keys()]).toEqual([]);
  });

  it('stays disabled for any other word', async () => {
    await renderApp({ initialUrl: '/settings/delete-all' });

    await fillField('Type DELETE to confirm', 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });
});

describe('the seller profile', () => {
  const PROFILE = { ...buildParty({ name: 'Ray Cole', address1: '9 Mill Rd' }), dealerNo: '' };

  it('is summarized in Settings after saving', async () => {
    await renderApp({ initialUrl: '/settings' });
    await pressButton(/Seller profile/);
    await fillField('Business name', 'Whitlock Motors');
    await fillField('Dealer number', 'P148220');

    await pressButton('Save');

    expect(screen.getByText('Whitlock Motors · Dealer P148220')).toBeOnTheScreen();
  });

  it('is not saved with an invalid ZIP', async () => {
    const dependencies = await renderApp({ initialUrl: '/settings/profile' });
    await fillField('ZIP', '787');

    await pressButton('Save');

    expect(screen.getByText('Use 5 or 9 digits')).toBeOnTheScreen();
    expect(await loadSellerProfile(dependencies)).toBeNull();
  });

  it('fills the seller only on a tap', async () => {
    await saveSellerProfile(await renderApp(), PROFILE);
    await skipScan();
    expect(screen.getByLabelText('Seller name')).toHaveDisplayValue('');

    await pressButton('Fill from my profile');

    expect(screen.getByLabelText('Seller name')).toHaveDisplayValue('Ray Cole');
  });

  it('replaces a different scanned owner whole', async () => {
    await saveSellerProfile(await renderApp(), PROFILE);
    await scanTitlePhoto();

    await pressButton('Replace with my profile');

    expect(screen.getByLabelText('Seller name')).toHaveDisplayValue('Ray Cole');
    expect(screen.getByLabelText('Seller city')).toHaveDisplayValue('');
  });
});

describe('preferences', () => {
  it('keeps the dark appearance after a restart', async () => {
    const dependencies = await renderApp({ initialUrl: '/settings' });
    await pressButton(/Appearance/);
    await pressControl('radio', 'Dark');

    await restartApp(dependencies);

    expect(screen.getByText('Deals')).toHaveStyle({ color: darkColors.onSurface });
  });

  it('keeps Spanish after a restart', async () => {
    const dependencies = await renderApp({ initialUrl: '/settings' });
    await pressButton(/Language/);
    await pressControl('radio', 'Español');

    await restartApp(dependencies);

    expectScreenTitle('Ventas');
  });
});

describe('other screens', () => {
  it('credits the source of the state guidance', async () => {
    await renderApp({ initialUrl: '/legal/licenses' });

    expect(screen.getByText(/Robot Lawyer/)).toBeOnTheScreen();
  });

  it.each(['/no-such-page', '/deals/deleted-deal', '/edit/not.a.deal/review'])(
    'leads Home from the unknown link %s',
    async (initialUrl) => {
      await renderApp({ initialUrl });

      await pressButton('Go to deals');

      expectScreenTitle('Deals');
    },
  );

  it('shows the stored deals after retrying a database that failed to open', async () => {
    const dependencies = await createTestDependencies([buildCompletedDeal()]);
    jest.spyOn(dependencies, 'openDatabase').mockRejectedValueOnce(new Error('Database is locked'));
    await launchApp(dependencies);
    expectScreenTitle("Couldn't open your deals");

    await pressButton('Retry');

    expect(screen.getByText('2003 Honda Accord')).toBeOnTheScreen();
  });
});
