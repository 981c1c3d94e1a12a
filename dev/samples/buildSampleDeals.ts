import {
  SAMPLE_CITIES,
  SAMPLE_FIRST_NAMES,
  SAMPLE_LAST_NAMES,
  SAMPLE_SELLER,
  SAMPLE_STREETS,
} from './parties';
import { SAMPLE_VEHICLES } from './vehicles';
import { createDeal, EMPTY_PARTY } from '../../src/domain/deal/createDeal';
import { getDealDirectory } from '../../src/domain/deal/dealFiles';
import { getDealTerms } from '../../src/domain/deal/dealTerms';
import type { Deal, Party, PartyRole, PaymentMethod, Signature } from '../../src/domain/deal/types';
import { computeCheckDigit } from '../../src/domain/vin/checkDigit';

const DEAL_COUNT = 40;
const DRAFT_INDEXES = [1, 8];
const SIGNED_INDEXES = [0, 5];
const OUTDATED_INDEXES = [3, 12];
const UNKNOWN_COST_INDEXES = [1, 6, 14, 22, 31];
const PRICE_REDUCTION_CENTS = 15_000;
const PAYMENT_METHOD_CYCLE: PaymentMethod[] = ['cash', 'transfer', 'cash', 'check'];
const NOTES_CYCLE = [
  '',
  '',
  'Two keys and the service records are included.',
  '',
  '',
  'Small dent in the rear bumper, shown to the buyer.',
];

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError('items must not be empty');
  return item;
}

function buildVin(vinPrefix: string, index: number): string {
  const vinPattern = `${vinPrefix}${104_729 + index * 7_919}`;
  return vinPattern.replace('?', computeCheckDigit(vinPattern.replace('?', '0')));
}

function buildBuyer(index: number): Party {
  return {
    ...EMPTY_PARTY,
    ...getCyclicItem(SAMPLE_CITIES, index),
    name: `${getCyclicItem(SAMPLE_FIRST_NAMES, index)} ${getCyclicItem(SAMPLE_LAST_NAMES, index)}`,
    address1: `${310 + index * 137} ${getCyclicItem(SAMPLE_STREETS, index)}`,
    phone: `(253) 555-0${100 + index}`,
  };
}

function buildDraft(index: number, now: Date): Deal {
  // The interval grows with the index, so that 40 deals span three years and recent months are full.
  const ageDays = Math.round(index * 3 + index ** 2 * 0.6);
  const createdAt = new Date(now);
  createdAt.setDate(now.getDate() - ageDays);
  const deal = createDeal(`7c3e5${100 + index}-0000-4000-8000-000000000000`, createdAt);

  const [vinPrefix, year, make, model, body, color, priceDollars] = getCyclicItem(
    SAMPLE_VEHICLES,
    index,
  );
  const odometer = (createdAt.getFullYear() - year) * 10_400 + ((index * 3_571) % 9_000);
  const purchaseCostRatio = 0.68 + (index % 7) * 0.04;
  const hasCosts = !UNKNOWN_COST_INDEXES.includes(index);
  return {
    ...deal,
    vehicle: {
      ...deal.vehicle,
      vin: buildVin(vinPrefix, index),
      year,
      make,
      model,
      body,
      color,
      odometer,
    },
    parties: { ...deal.parties, seller: SAMPLE_SELLER, buyer: buildBuyer(index) },
    salePrice: (priceDollars + index * 50) * 100,
    paymentMethod: getCyclicItem(PAYMENT_METHOD_CYCLE, index),
    saleState: SAMPLE_SELLER.state,
    notes: getCyclicItem(NOTES_CYCLE, index),
    purchaseCost: hasCosts ? Math.round(priceDollars * purchaseCostRatio) * 100 : null,
    repairsAndFees: hasCosts ? (180 + ((index * 215) % 900)) * 100 : null,
  };
}

function buildSignature(deal: Deal, role: PartyRole): Signature {
  return {
    source: 'drawn',
    imagePath: `${getDealDirectory(deal.id)}/signature-${role}.png`,
    cropRect: null,
    signedAt: deal.createdAt,
    signedDate: deal.saleDate,
    signedTerms: getDealTerms(deal),
  };
}

function buildSampleDeal(index: number, now: Date): Deal {
  const draft = buildDraft(index, now);
  if (DRAFT_INDEXES.includes(index)) return draft;

  const signatures = {
    seller: buildSignature(draft, 'seller'),
    buyer: buildSignature(draft, 'buyer'),
  };
  if (SIGNED_INDEXES.includes(index)) return { ...draft, signatures, status: 'signed' };

  const completedDeal: Deal = { ...draft, signatures, status: 'completed' };
  if (!OUTDATED_INDEXES.includes(index)) return completedDeal;

  const salePrice = (draft.salePrice ?? 0) - PRICE_REDUCTION_CENTS;
  return { ...completedDeal, salePrice, pdfOutdated: true };
}

/** The ids are fixed. Completed deals have no PDF, which the app builds on demand. */
export function buildSampleDeals(now: Date): Deal[] {
  return Array.from({ length: DEAL_COUNT }, (_, index) => buildSampleDeal(index, now));
}
