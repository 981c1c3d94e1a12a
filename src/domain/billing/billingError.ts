export type BillingErrorReason = 'unreachable' | 'refused' | 'canceled' | 'pending';

/** A store request that ended without a result. */
export class BillingError extends Error {
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'BillingError';
    this.reason = reason;
  }
}
