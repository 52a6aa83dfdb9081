import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../generated/api';
import { i18n } from '../i18n';
import { ApiError, parseErrorResponse } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Every method rejects with an `ApiError` unless the response has a 2xx status. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Called for each response with a failure status, before the request rejects. */
  onErrorResponse?: (error: ApiError) => void;
}

export function createApiClient({ apiUrl, token, onErrorResponse }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    fetch: fetchWithTimeout,
  });
  client.use({
    onRequest({ request }) {
      request.headers.set('Accept-Language', i18n.language);
    },
    async onResponse({ response }) {
      if (response.ok) return;
      const error = await parseErrorResponse(response);
      onErrorResponse?.(error);
      throw error;
    },
  });
  return client;
}

export async function getResponseData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request;
  if (data === undefined) throw new ApiError('unknown', 'The response has no body.');
  return data;
}

async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    // The body is read here so that the timeout also covers a stalled download.
    const body = await response.text();
    return new Response(body || null, { status: response.status });
  } catch (error) {
    throw controller.signal.aborted
      ? new ApiError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms.`)
      : new ApiError('network', `Request failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}
