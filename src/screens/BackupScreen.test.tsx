import { screen } from '@testing-library/react-native';

import {
  buildBackup,
  editJsonEntry,
  offerArchive,
  PICKED_FILE_URI,
} from '../../test/backupArchives';
import { buildDeal } from '../../test/builders';
import { readAllDeals } from '../../test/faultInjection';
import { expectScreenTitle, pressButton } from '../../test/interactions';
import { renderApp, restartApp } from '../../test/renderApp';
import type { Deal } from '../domain/deal/types';
import { saveDealCosts } from '../services/report/saveDealCosts';

const DEALS = ['a', 'b'].map((id) => buildDeal({ id, updatedAt: '2020-01-01T00:00:00.000Z' }));

function renderBackupScreen(deals: Deal[] = DEALS) {
  return renderApp({ deals, initialUrl: '/settings/backup' });
}

async function pickArchive(archive: Uint8Array, storedDeals: Deal[] = []) {
  const dependencies = await renderBackupScreen(storedDeals);
  offerArchive(dependencies, archive);
  await pressButton(/^Restore from a backup/);
  return dependencies;
}

describe('backing up', () => {
  it('warns about personal details before it shares', async () => {
    const { sharedFiles } = await renderBackupScreen();

    await pressButton('Back up now');

    expect(screen.getByText(/^It contains your buyers' personal details/)).toBeOnTheScreen();
    expect(sharedFiles).toEqual([]);
  });

  it('explains a full disk', async () => {
    const { fileStore } = await renderBackupScreen();
    fileStore.getAvailableByteCount = async () => 0;

    await pressButton('Back up now');

    expectScreenTitle('Not enough free space');
  });

  it('counts in Settings the deals that changed afterwards', async () => {
    const dependencies = await renderBackupScreen();
    await pressButton('Back up now');
    await pressButton('Save or send backup');
    await saveDealCosts(dependencies, 'a', { purchaseCost: 100, repairsAndFees: null });

    await restartApp(dependencies);
    await pressButton('Settings');

    expect(screen.getByText('1 deal changed since your last backup')).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  it('stores nothing before the user confirms', async () => {
    const dependencies = await pickArchive(await buildBackup(DEALS));

    expectScreenTitle('Ready to restore');
    expect(await readAllDeals(dependencies)).toEqual([]);
  });

  it('says when the phone already has everything', async () => {
    await pickArchive(await buildBackup(DEALS), DEALS);

    expectScreenTitle('Nothing to restore');
  });

  it('asks for an update when the format is newer', async () => {
    await pickArchive(
      editJsonEntry(await buildBackup(DEALS), 'manifest.json', { formatVersion: 2 }),
    );

    expectScreenTitle('Update Signover first');
  });

  it('releases a file that it refuses', async () => {
    const { fileStore } = await pickArchive((await buildBackup(DEALS)).slice(0, 500));

    expectScreenTitle('This backup is damaged');
    expect(fileStore.files.has(PICKED_FILE_URI)).toBe(false);
  });

  it.each(['Restore', 'Close'])('releases the file after %s', async (buttonName) => {
    const { fileStore } = await pickArchive(await buildBackup(DEALS));

    await pressButton(buttonName);

    expect(fileStore.files.has(PICKED_FILE_URI)).toBe(false);
  });

  it('can be tried again after a failed write', async () => {
    const { database } = await pickArchive(await buildBackup(DEALS));
    jest.spyOn(database, 'runStatement').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton('Restore');
    expect(screen.getByText(/^Couldn't restore the backup/)).toBeOnTheScreen();

    await pressButton('Restore');

    expectScreenTitle('Backup restored');
  });
});
