import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildVinTable } from './buildVinTable';
import { readVpicDatabase } from './readVpicDatabase';

const OUTPUT_PATH = path.join(__dirname, '../../src/domain/vin/vinTable.generated.json');

async function generateVinTable(databasePath: string | undefined): Promise<void> {
  if (!databasePath) {
    throw new Error('Usage: npm run generate:vin-table -- <path of a vPIC SQLite database>');
  }
  const table = buildVinTable(await readVpicDatabase(databasePath));
  const json = `${JSON.stringify(table, null, 1)}\n`;
  writeFileSync(OUTPUT_PATH, json);
  console.log(`Wrote ${Object.keys(table.manufacturers).length} WMIs in ${json.length} bytes`);
}

generateVinTable(process.argv[2]).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
