import { createDeal, EMPTY_PARTY } from '../src/domain/deal/createDeal';
import { getDealTerms, listPartyRoles } from '../src/domain/deal/dealTerms';
import type { Deal, Party, PartyRole, Vehicle } from '../src/domain/deal/types';
import { createDealForm } from '../src/domain/form/formConversion';
import { setFieldValues } from '../src/domain/form/formEdits';
import type { DealForm, FormValues } from '../src/domain/form/formFields';

export const DEAL_ID = '7f3a91c2-5b1e-4c7a-9d42-0a6e8b3f1c55';

export type DealOverrides = Partial<Omit<Deal, 'vehicle' | 'parties'>> &
  Partial<Record<PartyRole, Partial<Party>>> & { vehicle?: Partial<Vehicle> };

export function buildParty(overrides: Partial<Party> = {}): Party {
  return { ...EMPTY_PARTY, ...overrides };
}

/** Builds a draft that has every required field and no signature. */
export function buildDeal(overrides: DealOverrides = {}): Deal {
  const { vehicle, seller, coSeller, buyer, coBuyer, ...dealOverrides } = overrides;
  const emptyDeal = createDeal(DEAL_ID, new Date('2026-12-19T18:00:00Z'));
  return {
    ...emptyDeal,
    vehicle: {
      ...emptyDeal.vehicle,
      vin: '1HGCM82633A004352',
      year: 2003,
      make: 'Honda',
      model: 'Accord',
      body: 'Coupe',
      color: 'Silver',
      odometer: 148_220,
      ...vehicle,
    },
    parties: {
      seller: buildParty({
        name: 'Dana Whitlock',
        address1: '1420 Alder Row',
        city: 'Austin',
        state: 'TX',
        zip: '78745',
        ...seller,
      }),
      coSeller: coSeller ? buildParty(coSeller) : null,
      buyer: buildParty({
        name: 'Marcus Bell',
        address1: '88 Larkspur Ct',
        city: 'Round Rock',
        state: 'TX',
        zip: '78664',
        ...buyer,
      }),
      coBuyer: coBuyer ? buildParty(coBuyer) : null,
    },
    saleDate: '2026-12-19',
    salePrice: 385_000,
    saleState: 'TX',
    ...dealOverrides,
  };
}

/** Builds a deal that each of its parties has signed on screen. */
export function buildSignedDeal(overrides: DealOverrides = {}): Deal {
  const deal = buildDeal({ status: 'signed', ...overrides });
  const signatures: Deal['signatures'] = {};
  for (const role of listPartyRoles(deal)) {
    signatures[role] = {
      source: 'drawn',
      imagePath: `deals/${deal.id}/signature-${role}.png`,
      cropRect: null,
      signedAt: deal.updatedAt,
      signedDate: deal.saleDate,
      signedTerms: getDealTerms(deal),
    };
  }
  return { ...deal, signatures };
}

export function buildCompletedDeal(overrides: DealOverrides = {}): Deal {
  const pdfPath = `deals/${overrides.id ?? DEAL_ID}/bill-of-sale.pdf`;
  return buildSignedDeal({ status: 'completed', pdfPath, ...overrides });
}

/** Builds the valid form of `buildDeal`, with `typedValues` typed over it. */
export function buildForm(typedValues: Partial<FormValues> = {}): DealForm {
  return setFieldValues(createDealForm(buildDeal()), typedValues);
}

export function buildEmptyForm(typedValues: Partial<FormValues> = {}): DealForm {
  return setFieldValues(createDealForm(createDeal(DEAL_ID, new Date())), typedValues);
}
