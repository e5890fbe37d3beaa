import createClient, { type Client } from 'openapi-fetch';

import { ApiError, parseErrorResponse } from './errors';
import type { paths } from './schema';

const REQUEST_TIMEOUT_MS = 60_000;

export type Api = Client<paths>;

export interface ApiReply<Data> {
  data?: Data;
  error?: unknown;
  response: Response;
}

interface ApiOptions {
  apiUrl: string;
  fetch: (request: Request, init: RequestInit) => Promise<Response>;
  getToken: () => string | null;
  onUnauthorized: (token: string, error: ApiError) => void;
}

export function createApi({ apiUrl, fetch, getToken, onUnauthorized }: ApiOptions, idempotencyKey?: string): Api {
  async function sendRequest(request: Request): Promise<Response> {
    const token = getToken();
    if (token) request.headers.set('Authorization', `Bearer ${token}`);
    const abortController = new AbortController();
    request.signal.addEventListener('abort', () => abortController.abort());
    const timeout = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
    const response = await fetch(request, { signal: abortController.signal }).finally(() => clearTimeout(timeout));
    if (response.status === 401 && token) {
      const error = parseErrorResponse(401, await response.json());
      onUnauthorized(token, error);
      throw error;
    }
    return response;
  }

  return createClient<paths>({ baseUrl: apiUrl, fetch: sendRequest, headers: { 'Idempotency-Key': idempotencyKey } });
}

/** Returns the body of a successful reply with the sync version of its write, or throws ApiError. */
export async function readReply<Data>(request: Promise<ApiReply<Data>>): Promise<{ data: Data; version: number }> {
  const { data, error, response } = await request.catch((cause: unknown) => {
    throw cause instanceof ApiError ? cause : Object.assign(new ApiError(0, 'network_error'), { cause });
  });
  if (!response.ok) throw parseErrorResponse(response.status, error);
  return { data: data as Data, version: Number(response.headers.get('X-Sync-Version')) };
}

/** Returns the body of a successful reply, or throws ApiError. */
export async function readData<Data>(request: Promise<ApiReply<Data>>): Promise<Data> {
  return (await readReply(request)).data;
}
