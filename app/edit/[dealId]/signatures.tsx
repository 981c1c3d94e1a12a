export { SignaturesScreen as default } from '../../../src/screens/SignaturesScreen';
