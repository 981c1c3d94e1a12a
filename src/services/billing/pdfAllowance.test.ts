import { writeCachedEntitlement } from './entitlementCache';
import { canCreateFirstPdf, getPdfAllowance, recordFirstPdf } from './pdfAllowance';
import { createFakeAdapters } from '../../../test/fakeAdapters';

const subscription = { isPro: true, expiresAt: '2999-01-01T00:00:00.000Z' };

async function createDependencies(freePdfCount: number) {
  const dependencies = await createFakeAdapters();
  for (let index = 0; index < freePdfCount; index++) await recordFirstPdf(dependencies);
  return dependencies;
}

it('allows the third free PDF', async () => {
  expect(await canCreateFirstPdf(await createDependencies(2))).toBe(true);
});

it('refuses the fourth free PDF', async () => {
  expect(await canCreateFirstPdf(await createDependencies(3))).toBe(false);
});

it('allows a Pro user a PDF beyond the free limit', async () => {
  const dependencies = await createDependencies(3);
  await writeCachedEntitlement(dependencies.keyValueStore, subscription);

  expect(await canCreateFirstPdf(dependencies)).toBe(true);
});

it("does not count a Pro user's PDF", async () => {
  const dependencies = await createDependencies(1);
  await writeCachedEntitlement(dependencies.keyValueStore, subscription);

  await recordFirstPdf(dependencies);

  expect(await getPdfAllowance(dependencies)).toEqual({ isPro: true, freePdfsLeft: 2 });
});

it('counts both of two concurrent PDFs', async () => {
  const dependencies = await createDependencies(0);

  await Promise.all([recordFirstPdf(dependencies), recordFirstPdf(dependencies)]);

  expect(await getPdfAllowance(dependencies)).toEqual({ isPro: false, freePdfsLeft: 1 });
});

it.each(['{"isPro":tr', '{"isPro":true,"expiresAt":"never"}', '-5'])(
  'reads the malformed stored value %s as absent',
  async (storedValue) => {
    const dependencies = await createDependencies(0);
    dependencies.keyValueStore.getItem = async () => storedValue;

    expect(await getPdfAllowance(dependencies)).toEqual({ isPro: false, freePdfsLeft: 3 });
  },
);
