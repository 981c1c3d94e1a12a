import type { Entitlement } from '../domain/billing/entitlement';
import type { PlanId, Product } from '../domain/billing/plans';

/** A store's subscriptions. A request that ends without a result rejects with `BillingError`. */
export interface Billing {
  /** The store's page on which the user changes or cancels a subscription. */
  manageSubscriptionUrl: string;
  getProducts(): Promise<Product[]>;
  /** Stays unsettled for as long as the store's payment sheet is open. */
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** Never prompts the user. */
  getEntitlement(): Promise<Entitlement>;
  /**
   * Calls `listener` on a change outside `purchase`, such as the approval of a pending purchase.
   * Returns a function that removes the listener.
   */
  addChangeListener(listener: () => void): () => void;
}
