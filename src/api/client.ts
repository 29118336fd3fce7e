import { errorResponseSchema } from '@earthshine/domain/api/errorResponse';
import { SECOND_MS } from '@earthshine/domain/time/durations';
import axios, {
  type AxiosError,
  type AxiosInstance,
  type InternalAxiosRequestConfig,
} from 'axios';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export type ApiClient = AxiosInstance;

/** A failed request. Unlike an axios error, it holds no URL, header or body. */
export class RequestError extends Error {
  constructor(
    /** The server's error code, `timeout`, `unreachable` or `signed_out`. */
    readonly code: string,
    /** Null when there was no response. */
    readonly status: number | null,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`Request failed with code ${code} and status ${status}`);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.code === code;
}

/** Returns true when the server refused the request's content, so that a retry cannot succeed. */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof RequestError && [400, 409, 413].includes(error.status ?? 0)
  );
}

/** Returns true when the request timed out or the connection failed. */
export function isNetworkError(error: unknown): boolean {
  return (
    error instanceof RequestError &&
    ['timeout', 'unreachable'].includes(error.code)
  );
}

/** On Android, React Native reports a timeout as a network error, with OkHttp's message in `responseText`. */
function isTimeout({ code, request }: AxiosError): boolean {
  return code === 'ETIMEDOUT' || request?.responseText === 'timeout';
}

function toRequestError(error: AxiosError): RequestError {
  const { response } = error;
  if (!response) {
    return new RequestError(isTimeout(error) ? 'timeout' : 'unreachable', null);
  }
  const body = errorResponseSchema.safeParse(response.data).data;
  return new RequestError(
    body?.error.code ?? 'unreachable',
    response.status,
    Number(response.headers['retry-after']) || null,
  );
}

function createAxiosInstance(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

export function createApiClient(apiUrl: string): ApiClient {
  const client = createAxiosInstance(apiUrl);
  client.interceptors.response.use(undefined, (error: AxiosError) => {
    throw toRequestError(error);
  });
  return client;
}

export function createTokenHeaders(
  token: string | null,
): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

interface TokenSource {
  getToken(): string | null;
  /** Called when the server answers the current token with a 401. */
  onUnauthorized(error: RequestError): void;
}

/**
 * Sends the current token. It rejects with `signed_out` without one, and when the
 * session ended in flight, so that a late response cannot restore a user's data.
 */
export function createAuthenticatedClient(
  apiUrl: string,
  { getToken, onUnauthorized }: TokenSource,
): ApiClient {
  const client = createAxiosInstance(apiUrl);
  const hasCurrentToken = ({ headers }: InternalAxiosRequestConfig): boolean =>
    headers.Authorization === createTokenHeaders(getToken()).Authorization;

  client.interceptors.request.use((config) => {
    const token = getToken();
    if (token === null) {
      throw new RequestError('signed_out', null);
    }
    config.headers.set(createTokenHeaders(token));
    return config;
  });
  client.interceptors.response.use(
    (response) => {
      if (!hasCurrentToken(response.config)) {
        throw new RequestError('signed_out', null);
      }
      return response;
    },
    (error: unknown) => {
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      const { response } = error;
      const requestError = toRequestError(error);
      if (response?.status === 401 && hasCurrentToken(response.config)) {
        onUnauthorized(requestError);
      }
      throw requestError;
    },
  );
  return client;
}
