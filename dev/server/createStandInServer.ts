import cors from 'cors';
import express, { type Express } from 'express';
import path from 'node:path';
import { z } from 'zod';

import { printHtmlToPdf } from './printHtmlToPdf';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
const SERVED_PACKAGES = [
  'pdfjs-dist',
  'tesseract.js',
  'tesseract.js-core',
  '@tesseract.js-data/eng',
];

const pdfRequestSchema = z.object({ html: z.string(), marginPoints: z.number() });

/** Prints PDFs for the browser preview and serves its workers from node_modules. */
export function createStandInServer(): Express {
  const server = express();
  server.use(cors({ origin: LOOPBACK_ORIGIN_PATTERN }));

  for (const packageName of SERVED_PACKAGES) {
    const packageDirectory = path.dirname(require.resolve(`${packageName}/package.json`));
    server.use(`/packages/${packageName}`, express.static(packageDirectory));
  }

  server.post('/pdf', express.json({ limit: '20mb' }), async (request, response) => {
    const { html, marginPoints } = pdfRequestSchema.parse(request.body);
    response.type('pdf').send(await printHtmlToPdf(html, marginPoints));
  });

  return server;
}
