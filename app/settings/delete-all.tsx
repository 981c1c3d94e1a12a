export { DeleteAllScreen as default } from '../../src/screens/DeleteAllScreen';
