export { TaxReportScreen as default } from '../../src/screens/TaxReportScreen';
