export { PdfPreviewScreen as default } from '../../../src/screens/PdfPreviewScreen';
