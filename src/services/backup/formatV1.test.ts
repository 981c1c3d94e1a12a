// Users hold files like these fixtures. If a test here fails, add a migration: never regenerate them.
import { unzipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { restoreBytes } from '../../../test/backupArchives';
import { createFakeAdapters } from '../../../test/fakeAdapters';
import { readAllDeals } from '../../../test/faultInjection';
import { createTestDependencies } from '../../../test/testDependencies';
import { listDealFilePaths } from '../../domain/deal/dealFiles';
import { openDependencies, type Dependencies } from '../dependencies';
import { loadSellerProfile } from '../sellerProfile';

const EXPECTED_DEALS = [
  {
    status: 'completed',
    salePrice: 385_000,
    purchaseCost: 240_000,
    notes: 'Two keys.\nNo spare tire.',
    vehicle: { vin: '1HGCM82633A004352', titleNumber: '00412877', titleBrand: 'rebuilt' },
    parties: { coBuyer: { name: 'Zoë Wałęsa', zip: '02138' } },
    signatures: { seller: { cropRect: { w: 48, h: 22 }, signedTerms: { dealerNo: 'P148220' } } },
  },
  { status: 'draft', salePrice: null, formMetadata: { unparsedInputs: { salePrice: '3.850' } } },
];

function readFixture(fileName: string): Uint8Array {
  const filePath = path.join(__dirname, '../../../test/fixtures/formatV1', fileName);
  return new Uint8Array(readFileSync(filePath));
}

async function openFixtureDatabase() {
  return openDependencies(await createFakeAdapters(readFixture('signover.db')));
}

async function restoreFixtureBackup() {
  const dependencies = await createTestDependencies();
  await restoreBytes(dependencies, readFixture('backup.zip'));
  return dependencies;
}

function readSchema({ databaseQueue }: Dependencies) {
  return databaseQueue.runExclusive((database) =>
    database.selectRows('SELECT sql FROM sqlite_schema ORDER BY name'),
  );
}

describe.each([
  ['database', openFixtureDatabase],
  ['backup', restoreFixtureBackup],
])('a version 1 %s', (_, openFixture) => {
  it('gives its deals', async () => {
    expect(await readAllDeals(await openFixture())).toMatchObject(EXPECTED_DEALS);
  });

  it('gives its seller profile', async () => {
    const profile = await loadSellerProfile(await openFixture());

    expect(profile).toMatchObject({ businessName: 'Whitlock Motors', dealerNo: 'P148220' });
  });
});

it('migrates a version 1 database to the schema of a new one', async () => {
  const expectedSchema = await readSchema(await createTestDependencies());

  expect(await readSchema(await openFixtureDatabase())).toEqual(expectedSchema);
});

it('restores the files of a version 1 backup as fflate extracts them', async () => {
  const dependencies = await restoreFixtureBackup();
  const { files, getDocumentUri } = dependencies.fileStore;
  const entries = unzipSync(readFixture('backup.zip'));

  const filePaths = (await readAllDeals(dependencies)).flatMap(listDealFilePaths);

  expect(filePaths).toHaveLength(7);
  for (const filePath of filePaths) {
    expect(files.get(getDocumentUri(filePath))).toEqual(entries[filePath]);
  }
});
