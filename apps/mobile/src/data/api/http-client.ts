import type { ErrorResponse } from '@fuel-fleet/domain/errors';
import { SERVER_TIME_HEADER } from '@fuel-fleet/domain/http';
import { i18n } from '../../i18n/i18n.ts';
import type { Services } from '../../services/services.ts';
import { ApiError } from './api-error.ts';
import type { ServerClock } from './server-clock.ts';

const DEFAULT_TIMEOUT_MS = 30_000;

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type QueryParameters = Record<string, string | number | boolean | undefined>;

export interface RequestOptions {
  query?: QueryParameters;
  /** Sent as JSON. */
  body?: object;
  /** Sent as raw bytes, in place of `body`. */
  content?: Blob;
  accessToken?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

interface RawResponse {
  statusCode: number;
  serverTime: string | null;
  text: string;
}

export function buildRequestHeaders(accessToken: string | undefined): Record<string, string> {
  const headers = { 'accept-language': i18n.language };
  return accessToken === undefined ? headers : { ...headers, authorization: `Bearer ${accessToken}` };
}

function buildRequestInit(method: HttpMethod, { body, content, accessToken }: RequestOptions): RequestInit {
  const headers = buildRequestHeaders(accessToken);
  if (content !== undefined) {
    return { method, headers: { ...headers, 'content-type': 'application/octet-stream' }, body: content };
  }
  if (body !== undefined) {
    return { method, headers: { ...headers, 'content-type': 'application/json' }, body: JSON.stringify(body) };
  }
  return { method, headers };
}

/** Calls the API without a session. Every failed request rejects with an `ApiError`. */
export class HttpClient {
  private readonly services: Pick<Services, 'apiUrl' | 'transport'>;
  private readonly clock: ServerClock;

  constructor(services: Pick<Services, 'apiUrl' | 'transport'>, clock: ServerClock) {
    this.services = services;
    this.clock = clock;
  }

  buildUrl(path: string, query: QueryParameters = {}): string {
    const pairs = Object.entries(query).flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
    );
    return `${this.services.apiUrl}${path}${pairs.length > 0 ? '?' : ''}${pairs.join('&')}`;
  }

  async sendRequest<Result>(method: HttpMethod, path: string, options: RequestOptions = {}): Promise<Result> {
    const requestedAt = this.clock.getDeviceNow();
    const { statusCode, serverTime, text } = await this.fetchText(method, path, options);
    if (serverTime === null) {
      throw new ApiError(
        0,
        'NETWORK_UNAVAILABLE',
        `${method} ${path}: status=${statusCode} came from a proxy or portal`,
      );
    }
    await this.clock.recordServerTime(serverTime, requestedAt);

    const body: unknown = text === '' ? undefined : JSON.parse(text);
    if (statusCode >= 400) {
      const { code, message, fieldErrors } = body as ErrorResponse;
      throw new ApiError(statusCode, code, message, fieldErrors);
    }
    return body as Result;
  }

  private async fetchText(method: HttpMethod, path: string, options: RequestOptions): Promise<RawResponse> {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    options.signal?.addEventListener('abort', abortRequest);
    if (options.signal?.aborted) {
      abortRequest();
    }
    try {
      const init = { ...buildRequestInit(method, options), signal: controller.signal };
      const response = await this.services.transport.fetch(this.buildUrl(path, options.query), init);
      return {
        statusCode: response.status,
        serverTime: response.headers.get(SERVER_TIME_HEADER),
        text: await response.text(),
      };
    } catch (error) {
      throw new ApiError(0, 'NETWORK_UNAVAILABLE', `${method} ${path} failed: ${String(error)}`);
    } finally {
      clearTimeout(timer);
      options.signal?.removeEventListener('abort', abortRequest);
    }
  }
}
