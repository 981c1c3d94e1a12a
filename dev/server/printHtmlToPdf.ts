import { chromium } from '@playwright/test';

import { findChromiumPath } from './findChromiumPath';

const POINTS_PER_INCH = 72;

/** Prints `html` on US Letter pages, with scripts and the network disabled. */
export async function printHtmlToPdf(html: string, marginPoints: number): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    const margin = `${marginPoints / POINTS_PER_INCH}in`;
    return await page.pdf({
      format: 'Letter',
      printBackground: true,
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await browser.close();
  }
}
