import { SURVEY_SOURCE } from './attribution';
import type { StateForm, StateTable } from './types';

export const STATE_FORMS: StateTable<StateForm> = {
  AZ: { formNumber: '48-2004', scope: 'general', source: SURVEY_SOURCE },
  AR: { formNumber: '10-313', scope: 'general', source: SURVEY_SOURCE },
  CA: { formNumber: 'REG 135', scope: 'general', source: SURVEY_SOURCE },
  CO: { formNumber: 'DR 2173', scope: 'general', source: SURVEY_SOURCE },
  CT: {
    formNumber: 'H-31',
    scope: 'general',
    source: {
      url: 'https://portal.ct.gov/DMV/Registration/Sell-a-Vehicle/Selling-Your-Vehicle',
      isOfficial: true,
    },
  },
  FL: {
    formNumber: 'HSMV 82050',
    scope: 'general',
    source: {
      url: 'https://octaxcol.com/motor-vehicles/vehicle-sales-purchases/',
      isOfficial: true,
    },
  },
  GA: { formNumber: 'T-7', scope: 'general', source: SURVEY_SOURCE },
  ID: { formNumber: 'ITD 3738', scope: 'general', source: SURVEY_SOURCE },
  IN: { formNumber: '44237', scope: 'general', source: SURVEY_SOURCE },
  KS: { formNumber: 'TR-312', scope: 'general', source: SURVEY_SOURCE },
  LA: { formNumber: null, scope: 'general', source: SURVEY_SOURCE },
  ME: { formNumber: null, scope: 'general', source: SURVEY_SOURCE },
  MD: { formNumber: 'VR-181', scope: 'general', source: SURVEY_SOURCE },
  MO: { formNumber: '1957', scope: 'general', source: SURVEY_SOURCE },
  MT: { formNumber: 'MV24', scope: 'general', source: SURVEY_SOURCE },
  NE: { formNumber: null, scope: 'general', source: SURVEY_SOURCE },
  NV: { formNumber: 'VP-104', scope: 'general', source: SURVEY_SOURCE },
  NH: { formNumber: 'TDMV 22A', scope: 'untitledVehicles', source: SURVEY_SOURCE },
  NM: { formNumber: 'MVD-10009', scope: 'general', source: SURVEY_SOURCE },
  NY: { formNumber: 'MV-912', scope: 'general', source: SURVEY_SOURCE },
  ND: { formNumber: 'SFN 2888', scope: 'general', source: SURVEY_SOURCE },
  OK: { formNumber: '718', scope: 'electronicTitles', source: SURVEY_SOURCE },
  OR: { formNumber: '735-501', scope: 'general', source: SURVEY_SOURCE },
  RI: { formNumber: null, scope: 'sample', source: SURVEY_SOURCE },
  SC: { formNumber: '4031', scope: 'general', source: SURVEY_SOURCE },
  SD: { formNumber: '1025', scope: 'general', source: SURVEY_SOURCE },
  UT: { formNumber: 'TC-843', scope: 'general', source: SURVEY_SOURCE },
  VT: { formNumber: 'VT-005', scope: 'general', source: SURVEY_SOURCE },
  WA: { formNumber: 'TD-420-065', scope: 'general', source: SURVEY_SOURCE },
  WV: { formNumber: 'DMV-7-TR', scope: 'general', source: SURVEY_SOURCE },
};
