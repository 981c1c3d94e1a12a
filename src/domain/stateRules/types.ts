import type { StateCode } from '../usStates';

/** A missing state means that no caution is known, not that the state requires nothing. */
export type StateTable<Fact> = Partial<Record<StateCode, Fact>>;

export interface Source {
  url: string;
  /** True only for a government page. */
  isOfficial: boolean;
  /** Set when the host of `url` is not the publisher. */
  publisher?: string;
}

export interface StateForm {
  formNumber: string | null;
  scope: 'general' | 'untitledVehicles' | 'electronicTitles' | 'sample';
  source: Source;
}

export interface BillOfSaleNotarization {
  rule:
    | 'countyFormOrOutOfStatePurchase'
    | 'dependsOnCounty'
    | 'electronicTitle'
    | 'formHasNotaryOrCountySection'
    | 'formHasNotarySection'
    | 'importedVehicle'
    | 'incompleteAssignment'
    | 'lienOrNoTitle'
    | 'noTitleFromOriginState'
    | 'priceBelowHalfValue'
    | 'rebuiltPartsOrOnRequest'
    | 'specialCases'
    | 'titleNotReleased'
    | 'untitledVehicle';
  source: Source;
}

export interface TitleNotarization {
  rule:
    | 'required'
    | 'everySeller'
    | 'notarizedOrVerified'
    | 'notaryOrDeputyClerk'
    | 'olderTitles'
    | 'buyerApplication';
  source: Source;
}

export interface AsIsLimit {
  rule: 'disclaimerRestricted' | 'usedCarLemonLaw' | 'unconfirmed' | 'unconfirmedBuyHerePayHere';
  /** Absent for an unconfirmed rule. */
  source?: Source;
}

export interface SaleNotice {
  /** The state's own name for the notice. */
  name:
    | 'noticeOfSale'
    | 'noticeOfTransfer'
    | 'noticeOfVehicleSold'
    | 'noticeOfVehicleTransfer'
    | 'notificationOfSale'
    | 'releaseOfLiability'
    | 'reportOfSale'
    | 'resaleNotification'
    | 'sellerReportOfSale'
    | 'soldNotice'
    | 'transferAndReleaseOfLiability'
    | 'transferNotification'
    | 'writtenNotice'
    | 'unnamed';
  formNumber: string | null;
  deadline: { dayCount: number } | 'immediate' | 'unknown' | 'voluntary';
  source: Source;
}

/** A report that the seller can make when the buyer has not transferred the title. */
export interface IncompleteTransferReport {
  waitDayCount: number;
  source: Source;
}

export interface RecordRetention {
  monthCount: number;
  source: Source;
}

export interface PlateRule {
  rule: 'sellerRemoves' | 'sellerMayRemove';
  /** A plate rule is an instruction rather than a caution, so it needs an official source. */
  source: Source & { isOfficial: true };
}
