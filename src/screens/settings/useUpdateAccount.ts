import type { Schemas } from '../../api/types';
import { useCommand } from '../../state/useCommand';

export function useUpdateAccount() {
  return useCommand((api, body: Schemas['PatchedAccountRequest']) => api.PATCH('/account', { body }));
}
