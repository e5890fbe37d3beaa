import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';

import { ApiError } from '../../src/api/errors';
import type { Billing, Subscription } from '../../src/services/billing';

type Outcome = 'granted' | 'refused' | 'pending' | 'unreachable';

interface FakeBilling extends Billing {
  /** Decides every later purchase; `unreachable` also fails the other methods. */
  setOutcome(outcome: Outcome): void;
  expire(): void;
}

/** Starts in a trial and grants every purchase. */
export function createFakeBilling(): FakeBilling {
  let outcome: Outcome = 'granted';
  let subscription: Subscription = {
    status: 'trial',
    planId: null,
    expiresAt: addDays(Date.now(), 30).toISOString(),
    order: null,
    plans: [
      { id: 'monthly', priceCents: 1900, monthCount: 1 },
      { id: 'yearly', priceCents: 19_000, monthCount: 12 },
    ],
    paymentInstructions: 'Demo: no payment is needed.',
  };

  async function getStatus(): Promise<Subscription> {
    if (outcome === 'unreachable') throw new ApiError(0, 'network_error');
    return subscription;
  }

  return {
    getStatus,
    restore: getStatus,
    purchase(planId) {
      if (outcome === 'granted') {
        const monthCount = planId === 'yearly' ? 12 : 1;
        const expiresAt = addMonths(max([subscription.expiresAt, Date.now()]), monthCount).toISOString();
        subscription = { ...subscription, status: 'active', planId, expiresAt, order: null };
      } else if (outcome !== 'unreachable') {
        subscription = { ...subscription, order: { planId, status: outcome } };
      }
      return getStatus();
    },
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    expire() {
      subscription = { ...subscription, status: 'expired', expiresAt: addDays(Date.now(), -1).toISOString() };
    },
  };
}

/** The fake, with its outcome and expiry set by the `billing-…` switches of the dev console. */
export function createDevBilling(apiUrl: string): Billing {
  const billing = createFakeBilling();

  async function applySwitches(): Promise<void> {
    const response = await fetch(`${apiUrl}/dev/switches`).catch(() => undefined);
    if (!response?.ok) return billing.setOutcome('unreachable');
    const { switches }: { switches: { name: string }[] } = await response.json();
    const isOn = (state: string) => switches.some(({ name }) => name === `billing-${state}`);
    billing.setOutcome((['unreachable', 'refused', 'pending'] as const).find(isOn) ?? 'granted');
    if (isOn('expired')) billing.expire();
  }

  return {
    getStatus: () => applySwitches().then(billing.getStatus),
    purchase: (planId) => applySwitches().then(() => billing.purchase(planId)),
    restore: () => applySwitches().then(billing.restore),
  };
}
