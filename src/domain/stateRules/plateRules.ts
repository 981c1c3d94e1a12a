import type { PlateRule, StateTable } from './types';

export const PLATE_RULES: StateTable<PlateRule> = {
  AL: {
    rule: 'sellerRemoves',
    source: {
      url: 'https://www.mobilecountylc.gov/licensing-and-permits/motor-vehicle/motor-vehicle-faqs',
      isOfficial: true,
    },
  },
  AZ: {
    rule: 'sellerRemoves',
    source: {
      url: 'https://azdot.gov/motor-vehicles/vehicle-services/buying-and-selling-your-vehicle/selling-your-vehicle',
      isOfficial: true,
    },
  },
  CT: {
    rule: 'sellerRemoves',
    source: {
      url: 'https://portal.ct.gov/DMV/Registration/Sell-a-Vehicle/Selling-Your-Vehicle',
      isOfficial: true,
    },
  },
  FL: {
    rule: 'sellerRemoves',
    source: {
      url: 'https://octaxcol.com/motor-vehicles/vehicle-sales-purchases/',
      isOfficial: true,
    },
  },
  IA: {
    rule: 'sellerRemoves',
    source: {
      url: 'https://www.iowadot.gov/mvd/buyingselling/selling-your-vehicle',
      isOfficial: true,
    },
  },
  MI: {
    rule: 'sellerRemoves',
    source: {
      url: 'http://origin-sl.michigan.gov/sos/0,4670,7-127-96435_96441_97732---,00.html',
      isOfficial: true,
    },
  },
  NV: {
    rule: 'sellerRemoves',
    source: { url: 'https://dmv.nv.gov/regprivate.htm', isOfficial: true },
  },
  NJ: {
    rule: 'sellerRemoves',
    source: { url: 'http://www.state.nj.us/mvc/Vehicle/TransferringVehicle.htm', isOfficial: true },
  },
  OK: {
    rule: 'sellerRemoves',
    source: {
      url: 'https://oklahoma.gov/umvpc/about-umvpc/newsroom/2019/april/attention-the-laws-have-changed-licensed-dealers-and-consumers.html',
      isOfficial: true,
    },
  },
  SC: {
    rule: 'sellerRemoves',
    source: {
      url: 'https://scdmvonline.com/Vehicle-Owners/Buying-Or-Selling-A-Car',
      isOfficial: true,
    },
  },
  TX: {
    rule: 'sellerMayRemove',
    source: {
      url: 'https://www.txdmv.gov/motorists/buying-or-selling-a-vehicle',
      isOfficial: true,
    },
  },
  VA: {
    rule: 'sellerRemoves',
    source: { url: 'https://dmv.virginia.gov/vehicles/buy-sell', isOfficial: true },
  },
};
