import type { OdometerStatus, OdometerUnit } from '../deal/types';
import type { StateCode } from '../usStates';

/** The values read from a title. A field that was not matched is absent. */
export interface TitleFields {
  vin?: string;
  year?: number;
  make?: string;
  model?: string;
  body?: string;
  color?: string;
  odometer?: number;
  odometerUnit?: OdometerUnit;
  odometerStatus?: OdometerStatus;
  titleNumber?: string;
  titleState?: StateCode;
  sellerName?: string;
  coSellerName?: string;
  sellerAddress1?: string;
  sellerAddress2?: string;
  sellerCity?: string;
  sellerState?: StateCode;
  sellerZip?: string;
}

export interface TitleAnalysis {
  fields: TitleFields;
  /** True when `fields.vin` has a replaced character beyond the O, Q and I substitutions. */
  isVinRepaired: boolean;
}
