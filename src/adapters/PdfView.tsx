import { PdfUtil } from 'react-native-pdf-light';
import { ZoomPdfView } from 'react-native-pdf-light/Zoom';

const MAX_ZOOM = 3;

/** Shows one zoomable page of a PDF, filling a parent that has the page's aspect ratio. */
export interface PdfViewProps {
  uri: string;
  pageIndex: number;
  onLoad(pageCount: number): void;
  onError(error: unknown): void;
}

export function DevicePdfView({ uri, pageIndex, onLoad, onError }: PdfViewProps) {
  function reportPageCount() {
    PdfUtil.getPageCount(uri).then(onLoad, onError);
  }

  return (
    <ZoomPdfView
      source={uri}
      page={pageIndex}
      maximumZoom={MAX_ZOOM}
      onLoadComplete={reportPageCount}
      onError={({ message }) => onError(new Error(message))}
    />
  );
}
