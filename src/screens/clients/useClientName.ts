import { useRow } from '../../state/hooks';
import { getClientDisplayName } from './getClientDisplayName';

export function useClientName(clientId: string): string {
  const client = useRow('clients', clientId);
  return client ? getClientDisplayName(client) : '';
}
