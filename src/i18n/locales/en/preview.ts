export const preview = {
  title: 'Bill of sale',
  savedTitle: 'Signed and saved',
  savedMessage: 'Send the buyer a copy now.',
  pageNumber: (pageNumber: number, pageCount: number) => `Page ${pageNumber} of ${pageCount}`,
  zoomHint: 'Pinch to zoom',
  previousPage: 'Previous page',
  nextPage: 'Next page',
  share: 'Share',
  print: 'Print',
  displayFailed: "The preview can't be shown here. You can still share or print the PDF.",
  buildFailedTitle: 'The PDF is not ready',
};
