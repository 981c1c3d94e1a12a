export { SaleDetailsScreen as default } from '../../../src/screens/SaleDetailsScreen';
