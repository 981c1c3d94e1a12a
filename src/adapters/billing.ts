export type PlanId = 'monthly' | 'yearly';

export interface Product {
  planId: PlanId;
  priceText: string;
}

export interface Entitlement {
  isPro: boolean;
  expiresAt: string | null;
}

export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(planId: PlanId): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
