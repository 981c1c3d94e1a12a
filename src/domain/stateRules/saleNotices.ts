import { SURVEY_SOURCE } from './attribution';
import type { IncompleteTransferReport, RecordRetention, SaleNotice, StateTable } from './types';

export const SALE_NOTICES: StateTable<SaleNotice> = {
  AK: {
    name: 'unnamed',
    formNumber: null,
    deadline: { dayCount: 10 },
    source: {
      url: 'https://www.lawserver.com/law/state/alaska/ak-statutes/alaska_statutes_28-10-271',
      isOfficial: false,
    },
  },
  AZ: {
    name: 'soldNotice',
    formNumber: null,
    deadline: 'immediate',
    source: {
      url: 'https://azdot.gov/motor-vehicles/vehicle-services/buying-and-selling-your-vehicle/selling-your-vehicle',
      isOfficial: true,
    },
  },
  AR: {
    name: 'unnamed',
    formNumber: null,
    deadline: 'unknown',
    source: {
      url: 'https://billofsale.net/ar/arkansas-motor-vehicle-bill-of-sale/',
      isOfficial: false,
    },
  },
  CA: {
    name: 'transferAndReleaseOfLiability',
    formNumber: 'REG 138',
    deadline: { dayCount: 5 },
    source: {
      url: 'https://www.dmv.ca.gov/portal/handbook/vehicle-industry-registration-procedures-manual-2/transfers/notice-of-transfer-and-release-of-liability-nrl-irl-reg-138/',
      isOfficial: true,
    },
  },
  DE: { name: 'sellerReportOfSale', formNumber: null, deadline: 'unknown', source: SURVEY_SOURCE },
  FL: {
    name: 'noticeOfSale',
    formNumber: 'HSMV 82050',
    deadline: { dayCount: 30 },
    source: {
      url: 'https://octaxcol.com/motor-vehicles/vehicle-sales-purchases/',
      isOfficial: true,
    },
  },
  ID: {
    name: 'releaseOfLiability',
    formNumber: 'ITD 3858',
    deadline: 'unknown',
    source: {
      url: 'https://freeforms.com/bill-of-sale/id/idaho-dmv-bill-of-sale-form-for-motor-vehicle-trailer-or-boat/',
      isOfficial: false,
    },
  },
  IL: {
    name: 'sellerReportOfSale',
    formNumber: 'VSD 703',
    deadline: 'immediate',
    source: {
      url: 'https://eforms.com/bill-of-sale/il/illinois-motor-vehicle-bill-of-sale/',
      isOfficial: false,
    },
  },
  IA: {
    name: 'noticeOfSale',
    formNumber: null,
    deadline: 'voluntary',
    source: {
      url: 'https://www.iowadot.gov/mvd/buyingselling/selling-your-vehicle',
      isOfficial: true,
    },
  },
  KS: {
    name: 'notificationOfSale',
    formNumber: 'TR-216',
    deadline: 'voluntary',
    source: {
      url: 'https://billofsale.net/ks/kansas-motor-vehicle-bill-of-sale',
      isOfficial: false,
    },
  },
  LA: {
    name: 'noticeOfVehicleTransfer',
    formNumber: null,
    deadline: 'unknown',
    source: {
      url: 'https://legalbeagle.com/6325517-louisiana-vehicle-title-transfer-requirements.html',
      isOfficial: false,
    },
  },
  MN: {
    name: 'reportOfSale',
    formNumber: null,
    deadline: 'unknown',
    source: {
      url: 'https://www.dmvgo.com/all-states/minnesota-dmv/selling-a-vehicle-in-minnesota/',
      isOfficial: false,
    },
  },
  MO: {
    name: 'noticeOfSale',
    formNumber: '5049',
    deadline: { dayCount: 30 },
    source: {
      url: 'https://regulations.justia.com/states/missouri/title-12/division-10/chapter-23/section-12-csr-10-23-470',
      isOfficial: false,
    },
  },
  NV: {
    name: 'resaleNotification',
    formNumber: null,
    deadline: 'unknown',
    source: {
      url: 'https://www.dmvbillofsaleform.com/nevada-bill-of-sale-dmv-nv/',
      isOfficial: false,
    },
  },
  OK: {
    name: 'noticeOfTransfer',
    formNumber: null,
    deadline: 'unknown',
    source: {
      url: 'https://classentag.com/faqs/buying-and-selling-a-vehicle-faqs/',
      isOfficial: false,
    },
  },
  OR: {
    name: 'unnamed',
    formNumber: null,
    deadline: { dayCount: 10 },
    source: {
      url: 'https://www.dmv.org/or-oregon/buy-sell/selling-your-car/paper-work-when-selling-a-car.php',
      isOfficial: false,
    },
  },
  SC: {
    name: 'noticeOfVehicleSold',
    formNumber: '416',
    deadline: 'unknown',
    source: {
      url: 'https://www.dmvgo.com/all-states/south-carolina-dmv/selling-a-vehicle-in-south-carolina/',
      isOfficial: false,
    },
  },
  TX: {
    name: 'transferNotification',
    formNumber: null,
    deadline: { dayCount: 30 },
    source: {
      url: 'https://www.txdmv.gov/motorists/buying-or-selling-a-vehicle',
      isOfficial: true,
    },
  },
  UT: {
    name: 'writtenNotice',
    formNumber: null,
    deadline: 'unknown',
    source: {
      url: 'https://www.dmvbillofsaleform.com/utah-bill-of-sale-dmv-ut/',
      isOfficial: false,
    },
  },
  VA: {
    name: 'unnamed',
    formNumber: null,
    deadline: 'unknown',
    source: {
      url: 'https://www.dmvgo.com/all-states/virginia-dmv/selling-a-vehicle-in-virginia/',
      isOfficial: false,
    },
  },
  WA: {
    name: 'reportOfSale',
    formNumber: null,
    deadline: { dayCount: 5 },
    source: { url: 'https://whitfieldslicensing.com/selling-a-car.aspx', isOfficial: false },
  },
  WI: { name: 'unnamed', formNumber: null, deadline: { dayCount: 30 }, source: SURVEY_SOURCE },
};

export const INCOMPLETE_TRANSFER_REPORTS: StateTable<IncompleteTransferReport> = {
  KY: {
    waitDayCount: 15,
    source: { url: 'https://www.bullittcountyclerk.com/incomplete-transfer.asp', isOfficial: true },
  },
};

export const RECORD_RETENTIONS: StateTable<RecordRetention> = {
  MI: {
    monthCount: 18,
    source: {
      url: 'http://origin-sl.michigan.gov/sos/0,4670,7-127-96435_96441_97732---,00.html',
      isOfficial: true,
    },
  },
};
