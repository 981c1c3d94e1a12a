export { BarcodeScreen as default } from '../../../src/screens/BarcodeScreen';
