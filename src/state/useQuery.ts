import { useEffect, useEffectEvent, useState } from 'react';

import { readData, type Api, type ApiReply } from '../api/client';
import { requireApiError, type ApiError } from '../api/errors';
import { useApi } from './hooks';

interface Query<Data> {
  data: Data | undefined;
  error: ApiError | null;
  refetch(): void;
}

interface Outcome<Data> {
  key: string;
  attempt: number;
  data?: Data;
  error?: ApiError;
}

/** Reads something that is not synced. It fetches again when `key` changes. */
export function useQuery<Data>(key: string, request: (api: Api) => Promise<ApiReply<Data>>): Query<Data> {
  const api = useApi();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Data>>();
  const fetchData = useEffectEvent(() => readData(request(api)));

  useEffect(() => {
    let isCurrent = true;
    fetchData().then(
      (data) => isCurrent && setOutcome({ key, attempt, data }),
      (error: unknown) => isCurrent && setOutcome({ key, attempt, error: requireApiError(error) }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, attempt]);

  const isSettled = outcome?.key === key && outcome.attempt === attempt;
  return {
    data: outcome?.key === key ? outcome.data : undefined,
    error: (isSettled && outcome.error) || null,
    refetch: () => setAttempt((count) => count + 1),
  };
}
