export { LegalScreen as default } from '../../src/screens/LegalScreen';
