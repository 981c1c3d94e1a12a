export { UncostedDealsScreen as default } from '../../../src/screens/UncostedDealsScreen';
