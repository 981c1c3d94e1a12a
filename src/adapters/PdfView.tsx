/** Shows one zoomable page of a PDF, filling a parent that has the page's aspect ratio. */
export interface PdfViewProps {
  uri: string;
  pageIndex: number;
  onLoad(pageCount: number): void;
  onError(error: unknown): void;
}
