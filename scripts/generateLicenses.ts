/** Writes the license texts of the packages that the app ships, for the licenses screen. */
import { getProjectLicenses } from 'generate-license-file';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import packageJson from '../package.json';
import { exportBundle } from './release/exportBundle';
import { collapseWhitespace } from '../src/domain/text';

const OUTPUT_PATH = 'src/components/legal/licenses.generated.json';
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
/** The LICENSE file of these packages covers only their JavaScript. */
const FONT_LICENSE_PATHS = {
  '@expo-google-fonts/inter': 'node_modules/@expo-google-fonts/inter/LICENSE_FONT',
  '@expo-google-fonts/space-mono': 'node_modules/@expo-google-fonts/space-mono/LICENSE_FONT',
};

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

/** A dependency's own dependencies include build tools, which the app does not ship. */
async function listShippedPackages(): Promise<Set<string>> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'signover-'));
  const sourcePaths = (['ios', 'android'] as const).flatMap(
    (platform) => exportBundle(platform, path.join(outputDirectory, platform)).sourcePaths,
  );
  await rm(outputDirectory, { recursive: true });
  const bundledPackages = sourcePaths.flatMap(
    (sourcePath) => PACKAGE_NAME_PATTERN.exec(sourcePath)?.[1] ?? [],
  );
  return new Set([...Object.keys(packageJson.dependencies), ...bundledPackages]);
}

async function main(): Promise<void> {
  const shippedPackages = await listShippedPackages();
  const licenses = await getProjectLicenses('package.json', {
    omitVersions: true,
    replace: FONT_LICENSE_PATHS,
  });
  const entries = licenses
    .map(({ content, notices, dependencies }) => ({
      packageNames: [...new Set(dependencies)].filter((name) => shippedPackages.has(name)).sort(),
      paragraphs: [content, ...notices].flatMap(splitParagraphs),
    }))
    .filter(({ packageNames }) => packageNames.length > 0)
    .sort((first, second) => first.packageNames.join().localeCompare(second.packageNames.join()));
  await writeFile(OUTPUT_PATH, `${JSON.stringify(entries, null, 1)}\n`);
}

void main();
