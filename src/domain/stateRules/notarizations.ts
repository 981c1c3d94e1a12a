import { SURVEY_SOURCE } from './attribution';
import type { BillOfSaleNotarization, StateTable, TitleNotarization } from './types';

export const BILL_OF_SALE_NOTARIZATIONS: StateTable<BillOfSaleNotarization> = {
  AL: {
    rule: 'dependsOnCounty',
    source: {
      url: 'https://legaltemplates.net/form/bill-of-sale/vehicle/alabama-al',
      isOfficial: false,
    },
  },
  AZ: { rule: 'formHasNotarySection', source: SURVEY_SOURCE },
  CO: {
    rule: 'countyFormOrOutOfStatePurchase',
    source: {
      url: 'https://templateroller.com/template/1929202/motor-vehicle-bill-sale-colorado.html',
      isOfficial: false,
    },
  },
  HI: { rule: 'titleNotReleased', source: SURVEY_SOURCE },
  KY: { rule: 'noTitleFromOriginState', source: SURVEY_SOURCE },
  LA: { rule: 'incompleteAssignment', source: SURVEY_SOURCE },
  MS: { rule: 'importedVehicle', source: SURVEY_SOURCE },
  MO: { rule: 'rebuiltPartsOrOnRequest', source: SURVEY_SOURCE },
  MT: { rule: 'specialCases', source: SURVEY_SOURCE },
  NE: { rule: 'formHasNotaryOrCountySection', source: SURVEY_SOURCE },
  NJ: { rule: 'noTitleFromOriginState', source: SURVEY_SOURCE },
  ND: { rule: 'untitledVehicle', source: SURVEY_SOURCE },
  OK: { rule: 'electronicTitle', source: SURVEY_SOURCE },
  TN: {
    rule: 'lienOrNoTitle',
    source: {
      url: 'https://tnclerks.zendesk.com/hc/en-us/articles/360000324903-Bill-of-Sale',
      isOfficial: false,
    },
  },
  WV: { rule: 'priceBelowHalfValue', source: SURVEY_SOURCE },
  WY: {
    rule: 'dependsOnCounty',
    source: { url: 'https://esign.com/bill-of-sale/wy/motor-vehicle', isOfficial: false },
  },
};

export const TITLE_NOTARIZATIONS: StateTable<TitleNotarization> = {
  AZ: {
    rule: 'required',
    source: {
      url: 'https://azdot.gov/motor-vehicles/vehicle-services/buying-and-selling-your-vehicle/selling-your-vehicle',
      isOfficial: true,
    },
  },
  CO: { rule: 'olderTitles', source: SURVEY_SOURCE },
  KY: {
    rule: 'required',
    source: { url: 'https://jeffersoncountyclerk.org/transfers-2', isOfficial: true },
  },
  LA: {
    rule: 'required',
    source: {
      url: 'https://www.dmvbillofsaleform.com/louisiana-bill-of-sale-dmv-la/',
      isOfficial: false,
    },
  },
  NC: { rule: 'required', source: SURVEY_SOURCE },
  OH: {
    rule: 'notaryOrDeputyClerk',
    source: {
      url: 'https://clerkofcourts.bcohio.gov/title_division/ohio_transactions.php',
      isOfficial: true,
    },
  },
  OK: { rule: 'required', source: SURVEY_SOURCE },
  PA: {
    rule: 'notarizedOrVerified',
    source: {
      url: 'https://www.dmv.pa.gov/VEHICLE-SERVICES/Vehicle-Information/Pages/Selling.aspx',
      isOfficial: true,
    },
  },
  WA: { rule: 'buyerApplication', source: SURVEY_SOURCE },
  WY: {
    rule: 'everySeller',
    source: { url: 'https://bighorncountywy.gov/departments/clerk/titles', isOfficial: true },
  },
};
