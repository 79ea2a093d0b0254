import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import retryRequests, { exponentialDelay } from 'axios-retry';
import { SECOND } from '@fivefold/core/durations';
import { isRefusal, Refusal, type RefusalCode } from '@fivefold/core/refusals';
import { Unreachable, type Lockout } from './Api';

const WRITE_TIMEOUT = 15 * SECOND;
// Years of homework can take this long to arrive on a poor connection.
const READ_TIMEOUT = 45 * SECOND;

const http = create({ timeout: WRITE_TIMEOUT, validateStatus: (status) => status < 400 });

retryRequests(http, {
  retries: 2,
  retryDelay: exponentialDelay,
  shouldResetTimeout: true,
  // A student is waiting on a POST, or the outbox will send it again.
  retryCondition: ({ config, response }) =>
    config?.method !== 'post' && (!response || response.status >= 500),
});

export interface HttpClient {
  get<T>(url: string): Promise<T>;
  send<T>(method: 'post' | 'put' | 'delete', url: string, data?: object): Promise<T>;
}

interface Bearer {
  token: string;
  onLockout: (reason: Lockout) => void;
}

export function httpClient(baseURL: string, bearer?: Bearer): HttpClient {
  const lastAnswers = new Map<string, { etag?: string; data: unknown }>();

  async function request<T>(config: AxiosRequestConfig): Promise<AxiosResponse<T>> {
    const headers = { ...config.headers, Authorization: bearer && `Bearer ${bearer.token}` };
    const response = await http.request<T>({ ...config, baseURL, headers }).catch((cause) => {
      const error = explain(cause);
      if (isRefusal(error, 'no_session', 'not_rostered', 'no_licence', 'deleted')) {
        bearer?.onLockout(error.code);
      }
      throw error;
    });
    // A Wi-Fi sign-in page answers 200 to everything.
    if (response.status === 200 && typeof response.data !== 'object') throw new Unreachable();
    return response;
  }

  return {
    async get<T>(url: string): Promise<T> {
      const last = lastAnswers.get(url);
      const { status, headers, data } = await request<T>({
        url,
        timeout: READ_TIMEOUT,
        headers: { 'If-None-Match': last?.etag },
      });
      if (status === 304 && last) return last.data as T;
      lastAnswers.set(url, { etag: headers.etag, data });
      return data;
    },
    async send<T>(method: string, url: string, data?: object): Promise<T> {
      return (await request<T>({ method, url, data: data ?? {} })).data;
    },
  };
}

/** Only Fivefold's own error body is a refusal. A web filter's 403 must not lock anyone out. */
function explain(cause: unknown): Refusal | Unreachable {
  const response =
    isAxiosError<{ code?: RefusalCode; message?: string } | null>(cause) && cause.response;
  return response && typeof response.data?.code === 'string' && response.data.message
    ? new Refusal(response.data.code, response.data.message, response.status)
    : new Unreachable();
}
