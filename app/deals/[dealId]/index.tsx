export { DealDetailScreen as default } from '../../../src/screens/DealDetailScreen';
