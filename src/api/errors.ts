import type { Schemas } from './types';

interface FieldError {
  field: string;
  code: string;
}

/** A request that failed. `status` is 0 when no response arrived. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly field: string | null;
  readonly fieldErrors: FieldError[];

  constructor(status: number, code: string, fieldErrors: FieldError[] = []) {
    super(`The request failed with status ${status} and code ${code}.`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = fieldErrors[0]?.field ?? null;
    this.fieldErrors = fieldErrors;
  }

  /** Whether the same request may succeed later without any change. */
  get isTransient(): boolean {
    return [0, 408, 429, 502, 503, 504].includes(this.status);
  }
}

function isErrorEnvelope(body: unknown): body is Schemas['ErrorEnvelope'] {
  return typeof body === 'object' && body !== null && 'errors' in body && Array.isArray(body.errors);
}

/** A reverse proxy's error page has no envelope and gets the code `server_error`. */
export function parseErrorResponse(status: number, body: unknown): ApiError {
  const errors = isErrorEnvelope(body) ? body.errors : [];
  const fieldErrors = errors.flatMap(({ attr, code }) => (attr ? [{ field: attr, code }] : []));
  return new ApiError(status, status < 500 && errors[0] ? errors[0].code : 'server_error', fieldErrors);
}

/** Narrows a caught value. Anything but an ApiError is a programming error and is thrown again. */
export function requireApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  throw error;
}
