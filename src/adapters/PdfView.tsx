import { PdfUtil } from 'react-native-pdf-light';
import { ZoomPdfView } from 'react-native-pdf-light/Zoom';

const MAX_ZOOM = 3;

/** Shows one zoomable page of a PDF, filling a parent that has the page's aspect ratio. */
export interface PdfViewProps {
  uri: string;
  pageIndex: number;
  onLoad(pageCount: number): void;
  /** A zoomed page pans in its own scroll view, so an enclosing one must stop scrolling. */
  onZoomChange(isZoomed: boolean): void;
  onError(error: unknown): void;
}

export function DevicePdfView({ uri, pageIndex, onLoad, onZoomChange, onError }: PdfViewProps) {
  function reportPageCount() {
    PdfUtil.getPageCount(uri).then(onLoad, onError);
  }

  return (
    <ZoomPdfView
      source={uri}
      page={pageIndex}
      maximumZoom={MAX_ZOOM}
      onLoadComplete={reportPageCount}
      onZoomIn={() => onZoomChange(true)}
      onZoomReset={() => onZoomChange(false)}
      onError={({ message }) => onError(new Error(message))}
    />
  );
}
