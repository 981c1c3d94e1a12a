import type { DecodedVin } from '../../vin/decodeVin';
import type { Term } from '../text/terms';

/** What earlier extractors found, for choosing among a field's candidates. */
export interface VehicleClues {
  decodedVin: DecodedVin | null;
  /** The vehicle's values that are already located. */
  neighbors: (Term | undefined)[];
}
