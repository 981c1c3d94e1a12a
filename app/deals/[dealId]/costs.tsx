export { DealCostsScreen as default } from '../../../src/screens/DealCostsScreen';
