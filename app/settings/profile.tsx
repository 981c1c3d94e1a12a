export { SellerProfileScreen as default } from '../../src/screens/SellerProfileScreen';
