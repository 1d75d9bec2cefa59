import axios, { type AxiosRequestConfig } from 'axios';

import { hasErrorCode, toApiError } from './errors';

export const REQUEST_TIMEOUT_MS = 10_000;
/** A photo or speech upload offers Retry at REQUEST_TIMEOUT_MS and keeps running until this. */
export const UPLOAD_TIMEOUT_MS = 60_000;

interface ClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Resolves when the user has replaced `rejectedToken` by signing in, or has declined to. */
  onTokenRejected: (rejectedToken: string) => Promise<unknown>;
  onUnreachable: () => void;
}

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  // Django reads a list as ids=a&ids=b.
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

let clientOptions: ClientOptions | undefined;

export function configureClient(options: ClientOptions): void {
  clientOptions = options;
  httpClient.defaults.baseURL = options.baseUrl;
}

/** Sends a request of the generated client. After a 401 it waits for sign-in and repeats it once. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
  overrides?: AxiosRequestConfig
): Promise<Body> {
  const request = { ...config, ...overrides };
  const token = clientOptions?.getToken();
  try {
    return await sendWithToken<Body>(request, token);
  } catch (error) {
    if (!token || !hasErrorCode(error, 'not_authenticated')) throw error;
    await clientOptions?.onTokenRejected(token);
    return sendWithToken<Body>(request, clientOptions?.getToken());
  }
}

async function sendWithToken<Body>(
  request: AxiosRequestConfig,
  token?: string | null
): Promise<Body> {
  const headers = Object.assign(token ? { Authorization: `Bearer ${token}` } : {}, request.headers);
  try {
    return (await httpClient.request<Body>({ ...request, headers })).data;
  } catch (error) {
    if (axios.isCancel(error)) throw error;
    const apiError = toApiError(error);
    if (apiError.code === 'offline') clientOptions?.onUnreachable();
    throw apiError;
  }
}
