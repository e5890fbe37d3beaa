import { readData, type Api } from '../api/client';
import type { Schemas } from '../api/types';

export type Subscription = Schemas['Subscription'];
export type Plan = Schemas['Plan'];

/** Each method resolves to the resulting subscription, and rejects with ApiError when billing is unreachable. */
export interface Billing {
  getStatus(): Promise<Subscription>;
  /** The result's `order` is null if the purchase was granted, and pending or refused otherwise. */
  purchase(planId: Plan['id']): Promise<Subscription>;
  restore(): Promise<Subscription>;
}

/** A purchase files an order on the server, which the operator confirms on payment. */
export function createServerBilling(api: Api): Billing {
  const getStatus = () => readData(api.GET('/subscription'));
  return {
    getStatus,
    purchase: (planId) => readData(api.POST('/subscription/orders', { body: { planId } })),
    // The subscription belongs to the account, so a new phone restores it by reading it.
    restore: getStatus,
  };
}
