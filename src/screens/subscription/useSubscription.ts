import { useCallback, useMemo } from 'react';

import { useServices } from '../../services/context';
import { useApi } from '../../state/hooks';
import { useStoredQuery } from '../../state/useStoredQuery';

/** Returns the Billing service and its last known subscription. */
export function useSubscription() {
  const api = useApi();
  const { createBilling } = useServices();
  const billing = useMemo(() => createBilling(api), [api, createBilling]);
  const fetchStatus = useCallback(() => billing.getStatus(), [billing]);
  return { billing, ...useStoredQuery('subscription', fetchStatus) };
}
