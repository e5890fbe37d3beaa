import { useEffect, useRef, useState } from 'react';

import { readData } from '../../api/client';
import { ApiError } from '../../api/errors';
import { useApi } from '../../state/hooks';

export interface ReplySuggestion {
  status: 'idle' | 'loading' | 'failed' | 'throttled';
  request(): Promise<void>;
  cancel(): void;
}

export function useReplySuggestion(clientId: string, onSuggestion: (text: string) => void): ReplySuggestion {
  const api = useApi();
  const [status, setStatus] = useState<ReplySuggestion['status']>('idle');
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function request() {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setStatus('loading');
    try {
      const { text } = await readData(
        api.POST('/clients/{id}/reply-suggestion', { params: { path: { id: clientId } }, signal }),
      );
      if (signal.aborted) return;
      setStatus('idle');
      onSuggestion(text);
    } catch (error) {
      if (!signal.aborted) setStatus(error instanceof ApiError && error.code === 'throttled' ? 'throttled' : 'failed');
    }
  }

  function cancel() {
    controllerRef.current?.abort();
    setStatus('idle');
  }

  return { status, request, cancel };
}
