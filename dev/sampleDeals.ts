import { buildSampleDeals } from './samples/buildSampleDeals';
import { createSignatureStrokes } from './samples/createSignatureStrokes';
import type { Adapters } from '../src/adapters/adapters';
import type { FileStore } from '../src/adapters/fileStore';
import { writeDeal } from '../src/db/dealRepository';
import { prepareDatabase } from '../src/db/prepareDatabase';
import { PARTY_ROLES, type Deal } from '../src/domain/deal/types';
import { renderStrokesPng } from '../src/domain/signature/renderStrokesPng';

async function writeSignatureFiles(fileStore: FileStore, deal: Deal): Promise<void> {
  for (const role of PARTY_ROLES) {
    const party = deal.parties[role];
    const signature = deal.signatures[role];
    if (!party || !signature) continue;
    const pngBytes = renderStrokesPng(createSignatureStrokes(party.name));
    await fileStore.writeFile(fileStore.getDocumentUri(signature.imagePath), pngBytes);
  }
}

/** Adds the sample deals, or resets them if they exist. Other deals are kept. */
export async function storeSampleDeals({ openDatabase, fileStore }: Adapters): Promise<void> {
  const deals = buildSampleDeals(new Date());
  await Promise.all(deals.map((deal) => writeSignatureFiles(fileStore, deal)));

  const database = await openDatabase();
  const databaseQueue = await prepareDatabase(database);
  await databaseQueue.runTransaction(async () => {
    for (const deal of deals) await writeDeal(database, deal);
  });
  await database.closeConnection();
}
