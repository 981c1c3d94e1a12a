/** Writes the license texts of the production dependencies for the licenses screen. */
import { getProjectLicenses } from 'generate-license-file';
import { writeFile } from 'node:fs/promises';

import { collapseWhitespace } from '../src/domain/text';

const OUTPUT_PATH = 'src/components/legal/licenses.generated.json';

/**
 * Joins hard-wrapped lines, so that paragraphs wrap to the width of a phone. Hermes stores equal
 * strings once, so the paragraphs that licenses share add nothing to the bundle.
 */
function splitParagraphs(text: string): string[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(collapseWhitespace);
}

async function main(): Promise<void> {
  const licenses = await getProjectLicenses('package.json', {
    omitVersions: true,
    exclude: ['signover-dev'],
  });
  const entries = licenses
    .map(({ content, notices, dependencies }) => ({
      packageNames: [...new Set(dependencies)].sort(),
      paragraphs: [content, ...notices].flatMap(splitParagraphs),
    }))
    .sort((first, second) => first.packageNames.join().localeCompare(second.packageNames.join()));
  await writeFile(OUTPUT_PATH, `${JSON.stringify(entries, null, 1)}\n`);
}

void main();
