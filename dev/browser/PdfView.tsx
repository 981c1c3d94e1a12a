import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';

import { browserFileStore } from './fileStore';
import { getStandInUrl } from './standInServer';
import type { PdfViewProps } from '../../src/adapters/PdfView';

const PDF_JS_URL = getStandInUrl('packages/pdfjs-dist/legacy/build');
const PIXELS_PER_POINT = 3;
const ZOOMED_WIDTH = '250%';

async function renderPage(uri: string, pageIndex: number) {
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ `${PDF_JS_URL}/pdf.min.mjs`);
  pdfJs.GlobalWorkerOptions.workerSrc = `${PDF_JS_URL}/pdf.worker.min.mjs`;

  const pdf = await pdfJs.getDocument({ data: await browserFileStore.readBytes(uri) }).promise;
  try {
    const page = await pdf.getPage(pageIndex + 1);
    const canvas = document.createElement('canvas');
    const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    // The browser scales an image down more smoothly than a canvas.
    return { imageUri: canvas.toDataURL(), pageCount: pdf.numPages };
  } finally {
    await pdf.destroy();
  }
}

/** A double click stands in for the pinch gesture. */
export function BrowserPdfView({ uri, pageIndex, onLoad, onZoomChange, onError }: PdfViewProps) {
  const [pageImageUri, setPageImageUri] = useState<string>();
  const [isZoomed, setIsZoomed] = useState(false);
  const reportLoad = useEffectEvent(onLoad);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    renderPage(uri, pageIndex).then(
      ({ imageUri, pageCount }) => {
        if (!isCurrent) return;
        setPageImageUri(imageUri);
        reportLoad(pageCount);
      },
      (error: unknown) => {
        if (isCurrent) reportError(error);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, pageIndex]);

  function toggleZoom() {
    setIsZoomed(!isZoomed);
    onZoomChange(!isZoomed);
  }

  return (
    <div
      style={{ position: 'absolute', inset: 0, overflow: isZoomed ? 'auto' : 'hidden' }}
      onDoubleClick={toggleZoom}
    >
      <img
        src={pageImageUri}
        alt=""
        style={{ display: 'block', width: isZoomed ? ZOOMED_WIDTH : '100%' }}
      />
    </div>
  );
}
