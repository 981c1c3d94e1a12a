// Metro does not tree-shake, and the other entry points also bundle every locale of zod.
import { z } from 'zod/v3';

import { FORMAT_NAME, FORMAT_VERSION, type BackupManifest } from './backupFormat';
import { isValidDealId } from '../deal/dealFiles';
import {
  DEAL_STATUSES,
  FIELD_SOURCES,
  ODOMETER_STATUSES,
  ODOMETER_UNITS,
  PARTY_ROLES,
  PAYMENT_METHODS,
  REVIEW_WARNINGS,
  SIGNATURE_SOURCES,
  TITLE_BRANDS,
  type Deal,
} from '../deal/types';
import { MAX_PRICE_CENTS } from '../money';
import { STATE_CODES } from '../usStates';

// Text has no length or format rule, because a draft stores whatever was typed.
// An object whose keys become SQL column names is strict.

const dealIdSchema = z.string().refine(isValidDealId, 'Expected a deal id');
/** The fixed precision makes timestamps comparable as text. */
const timestampSchema = z.string().datetime({ precision: 3 });
const stateSchema = z.enum(['', ...STATE_CODES]);
const integerSchema = z.number().int().safe().nullable();
const centsSchema = z.number().int().min(0).max(MAX_PRICE_CENTS).nullable();

const partySchema = z.strictObject({
  name: z.string(),
  businessName: z.string(),
  address1: z.string(),
  address2: z.string(),
  city: z.string(),
  state: stateSchema,
  zip: z.string(),
  phone: z.string(),
  licenseNo: z.string(),
});

const termsSchema = z.strictObject({
  vehicle: z.strictObject({
    vin: z.string(),
    year: integerSchema,
    make: z.string(),
    model: z.string(),
    body: z.string(),
    color: z.string(),
    odometer: integerSchema,
    odometerUnit: z.enum(ODOMETER_UNITS),
    odometerStatus: z.enum(ODOMETER_STATUSES),
    titleNumber: z.string(),
    titleState: stateSchema,
    titleBrand: z.enum(['', ...TITLE_BRANDS]),
  }),
  parties: z.strictObject({
    seller: partySchema,
    coSeller: partySchema.nullable(),
    buyer: partySchema,
    coBuyer: partySchema.nullable(),
  }),
  dealerNo: z.string(),
  saleDate: z.string().date(),
  salePrice: centsSchema,
  paymentMethod: z.enum(PAYMENT_METHODS),
  saleState: stateSchema,
  notes: z.string(),
});

const signatureSchema = z.strictObject({
  source: z.enum(SIGNATURE_SOURCES),
  imagePath: z.string(),
  cropRect: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }).nullable(),
  signedAt: timestampSchema,
  signedDate: z.string().date(),
  signedTerms: termsSchema,
});

export const dealSchema: z.ZodType<Deal> = termsSchema.extend({
  id: dealIdSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  status: z.enum(DEAL_STATUSES),
  signatures: z.record(z.enum(PARTY_ROLES), signatureSchema),
  titlePhotoPath: z.string().nullable(),
  signaturePhotoPath: z.string().nullable(),
  pdfPath: z.string().nullable(),
  pdfOutdated: z.boolean(),
  hasNotaryPage: z.boolean(),
  purchaseCost: centsSchema,
  repairsAndFees: centsSchema,
  formMetadata: z.object({
    fieldSources: z.record(z.enum(FIELD_SOURCES)),
    unparsedInputs: z.record(z.string()),
    confirmedWarnings: z.array(z.enum(REVIEW_WARNINGS)),
    titleOdometer: integerSchema,
    repairedVin: z.string(),
    suggestedCoSellerName: z.string(),
  }),
});

/** The part of the manifest that every format version keeps. */
export const manifestHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.number(),
});

export const manifestSchema: z.ZodType<BackupManifest> = manifestHeaderSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: timestampSchema,
  profile: partySchema.extend({ dealerNo: z.string() }).nullable(),
  dealIds: z
    .array(dealIdSchema)
    .refine((dealIds) => new Set(dealIds).size === dealIds.length, 'Expected unique ids'),
  missingPaths: z.array(z.string()),
});
