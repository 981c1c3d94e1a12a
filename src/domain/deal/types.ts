import type { CropRect } from '../geometry';
import type { StateCode } from '../usStates';

export const DEAL_STATUSES = ['draft', 'signed', 'completed'] as const;
export const PAYMENT_METHODS = ['cash', 'check', 'transfer', 'other'] as const;
export const ODOMETER_UNITS = ['miles', 'km'] as const;
export const ODOMETER_STATUSES = ['actual', 'exceeds_limits', 'not_actual', 'exempt'] as const;
export const TITLE_BRANDS = ['salvage', 'rebuilt', 'flood', 'lemon', 'other'] as const;
export const SIGNATURE_SOURCES = ['title_crop', 'drawn'] as const;
export const FIELD_SOURCES = ['scan', 'vin', 'manual'] as const;
/** In signing order. */
export const PARTY_ROLES = ['seller', 'coSeller', 'buyer', 'coBuyer'] as const;
/** Doubtful values that the seller must correct or confirm before leaving Review. */
export const REVIEW_WARNINGS = [
  'vinCheckDigit',
  'vinRepaired',
  'odometerFromTitle',
  'odometerBelowTitle',
  'exemptionNotByAge',
] as const;

export type DealStatus = (typeof DEAL_STATUSES)[number];
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type OdometerUnit = (typeof ODOMETER_UNITS)[number];
export type OdometerStatus = (typeof ODOMETER_STATUSES)[number];
export type TitleBrand = (typeof TITLE_BRANDS)[number];
export type SignatureSource = (typeof SIGNATURE_SOURCES)[number];
export type FieldSource = (typeof FIELD_SOURCES)[number];
export type PartyRole = (typeof PARTY_ROLES)[number];
export type ReviewWarning = (typeof REVIEW_WARNINGS)[number];

/** Unknown text is empty, and an unknown number is null. */
export interface Vehicle {
  vin: string;
  year: number | null;
  make: string;
  model: string;
  body: string;
  color: string;
  odometer: number | null;
  odometerUnit: OdometerUnit;
  odometerStatus: OdometerStatus;
  titleNumber: string;
  titleState: StateCode | '';
  /** Empty means that the seller stated no brand, not that the title is clean. */
  titleBrand: TitleBrand | '';
}

export interface Party {
  /** The person who signs, for `businessName` when it is set. */
  name: string;
  businessName: string;
  address1: string;
  address2: string;
  city: string;
  state: StateCode | '';
  zip: string;
  phone: string;
  licenseNo: string;
}

export interface SellerProfile extends Party {
  dealerNo: string;
}

export interface Parties {
  seller: Party;
  coSeller: Party | null;
  buyer: Party;
  coBuyer: Party | null;
}

/** The values that the bill of sale prints and a signature covers. */
export interface DealTerms {
  vehicle: Vehicle;
  parties: Parties;
  dealerNo: string;
  /** Local calendar date, `YYYY-MM-DD`. */
  saleDate: string;
  /** Integer cents. */
  salePrice: number | null;
  paymentMethod: PaymentMethod;
  saleState: StateCode | '';
  notes: string;
}

export interface Signature {
  source: SignatureSource;
  imagePath: string;
  cropRect: CropRect | null;
  /** ISO 8601 timestamp. */
  signedAt: string;
  /** Local calendar date of `signedAt`, so that a rebuild in another time zone prints the same. */
  signedDate: string;
  signedTerms: DealTerms;
}

/** What the forms need to resume. None of it is printed. Keys are form field names. */
export interface FormMetadata {
  fieldSources: Partial<Record<string, FieldSource>>;
  /** Text typed into a numeric field that does not parse, such as a price of `3.850`. */
  unparsedInputs: Partial<Record<string, string>>;
  confirmedWarnings: ReviewWarning[];
  /** The reading printed on the title, which dates from the previous sale. */
  titleOdometer: number | null;
  /** The VIN after the title parser replaced a misread character; otherwise empty. */
  repairedVin: string;
  /** A second owner printed on the title, until the seller adds or dismisses them. */
  suggestedCoSellerName: string;
}

/** Paths are relative to the documents directory, inside `deals/<id>/`. */
export interface Deal extends DealTerms {
  id: string;
  createdAt: string;
  updatedAt: string;
  status: DealStatus;
  signatures: Partial<Record<PartyRole, Signature>>;
  titlePhotoPath: string | null;
  /** A second photo, usually of the title's back, from which a signature can be cropped. */
  signaturePhotoPath: string | null;
  pdfPath: string | null;
  pdfOutdated: boolean;
  hasNotaryPage: boolean;
  /** Integer cents. Private to the seller: never printed. */
  purchaseCost: number | null;
  /** Integer cents. Private to the seller: never printed. */
  repairsAndFees: number | null;
  formMetadata: FormMetadata;
}
