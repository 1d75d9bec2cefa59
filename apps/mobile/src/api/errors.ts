import { AxiosError, isAxiosError } from 'axios';
import * as z from 'zod';

import { ErrorCode } from './generated/endpoints.schemas';

/** The server's reason codes, and the two ways in which a request gets no response. */
export type FailureCode = ErrorCode | 'offline' | 'timeout';

const errorBodySchema = z.object({
  code: z.enum(ErrorCode),
  fields: z.record(z.string(), z.array(z.string())).optional(),
});

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    /** Error codes by request field name. */
    readonly fields: Record<string, string[]> = {},
    readonly retryAfterSeconds?: number
  ) {
    super(`API request failed with code ${code}.`);
    this.name = 'ApiError';
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('internal_error');
  if (!error.response) {
    return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline');
  }
  const body = errorBodySchema.safeParse(error.response.data).data;
  // A proxy in front of the API answers without the API's error shape.
  if (!body) {
    return new ApiError(
      error.response.status === 413 ? 'payload_too_large' : 'service_unavailable'
    );
  }
  const retryAfterSeconds = Number(error.response.headers['retry-after']) || undefined;
  return new ApiError(body.code, body.fields, retryAfterSeconds);
}

export function hasErrorCode(error: unknown, ...codes: FailureCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A `catch` handler for deletions: after a timeout, the retry finds the resource already gone. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}
