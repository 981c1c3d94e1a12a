export const MIN_MODEL_YEAR = 1900;
export const MAX_ODOMETER = 9_999_999;

/** Maximum length of each free-text field. The bill of sale is laid out to hold these lengths. */
export const MAX_TEXT_LENGTHS = {
  make: 30,
  model: 40,
  body: 24,
  color: 24,
  titleNumber: 24,
  name: 70,
  businessName: 70,
  address1: 60,
  address2: 30,
  city: 40,
  phone: 24,
  licenseNo: 25,
  dealerNo: 20,
  notes: 500,
} as const;
