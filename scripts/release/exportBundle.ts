import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { runPackageCommand } from './projectCommands';

export interface Bundle {
  byteCount: number;
  /** Relative to the project directory, with a leading slash. */
  sourcePaths: string[];
  fontNames: string[];
}

/** The Linux build of the Hermes compiler is x86-64 only. */
export const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const FONT_FILE_TYPES = ['ttf', 'otf'];

const metadataSchema = z.object({
  fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const assetMapSchema = z.record(z.string(), z.object({ name: z.string(), type: z.string() }));

export function exportBundle(platform: 'ios' | 'android', outputDirectory: string): Bundle {
  runPackageCommand([
    ...['expo', 'export', '--platform', platform, '--output-dir', outputDirectory],
    ...['--source-maps', '--dump-assetmap'],
    ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
  ]);

  function readJson(fileName: string): unknown {
    return JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));
  }

  const bundlePath = metadataSchema.parse(readJson('metadata.json')).fileMetadata[platform]?.bundle;
  if (!bundlePath) throw new Error(`metadata.json lists no bundle for platform ${platform}`);
  const assets = Object.values(assetMapSchema.parse(readJson('assetmap.json')));
  return {
    byteCount: statSync(path.join(outputDirectory, bundlePath)).size,
    sourcePaths: sourceMapSchema.parse(readJson(`${bundlePath}.map`)).sources,
    fontNames: assets.filter(({ type }) => FONT_FILE_TYPES.includes(type)).map(({ name }) => name),
  };
}
