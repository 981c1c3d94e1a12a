export { PhotoScreen as default } from '../../../src/screens/PhotoScreen';
