import type { ApiErrorCode, ApiErrorDetails } from '../../api/errors';
import type { paths } from '../../generated/api';

export const API_URL = 'http://api.test';

type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} ${keyof paths}`;

export interface FakeRequest {
  params: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
  headers: Headers;
  token: string | undefined;
}

/** A JSON body, a `Response`, or undefined for a 204. */
type Reply = object | undefined | void;
type Handler = (request: FakeRequest) => Reply | Promise<Reply>;

interface ReceivedRequest extends Omit<FakeRequest, 'params'> {
  methodAndPath: string;
}

const handlers = new Map<Route, Handler>();
let receivedRequests: ReceivedRequest[] = [];
let isReachable = () => true;
const shutdownController = new AbortController();
const shutdown = rejectOnAbort(shutdownController.signal);
shutdown.catch(() => undefined);

/** Replaces `fetch`, so that tests run the app's real client and cache. */
export const fakeApi = {
  on(route: Route, reply?: Handler | Reply) {
    handlers.set(route, typeof reply === 'function' ? (reply as Handler) : () => reply);
  },

  hasHandler: (route: Route) => handlers.has(route),

  /** The requests that reached `route`, in order, whether or not it has a handler. */
  getRequests: (route: Route) =>
    receivedRequests.flatMap((request) => matchRoute(route, request) ?? []),

  setReachability(getIsReachable: () => boolean) {
    isReachable = getIsReachable;
  },

  reset() {
    handlers.clear();
    receivedRequests = [];
    isReachable = () => true;
  },

  /** Rejects the unanswered requests, whose timeouts would keep the process alive. */
  shutDown: () => shutdownController.abort(),

  async fetch(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
    if (!isReachable()) throw new TypeError('Network request failed');
    const request = await parseRequest(new Request(input));
    receivedRequests.push(request);
    return Promise.race([getResponse(request), rejectOnAbort(init?.signal), shutdown]);
  },
};

export function createErrorResponse(
  status: number,
  code: ApiErrorCode,
  details: ApiErrorDetails = {},
): Response {
  return new Response(JSON.stringify({ code, message: code, details }), { status });
}

async function parseRequest(request: Request): Promise<ReceivedRequest> {
  const url = new URL(request.url);
  const text = await request.text();
  return {
    methodAndPath: `${request.method} ${url.pathname}`,
    query: Object.fromEntries(url.searchParams),
    body: text ? JSON.parse(text) : undefined,
    headers: request.headers,
    token: request.headers.get('Authorization')?.replace('Bearer ', ''),
  };
}

async function getResponse(received: ReceivedRequest): Promise<Response> {
  for (const [route, handler] of handlers) {
    const request = matchRoute(route, received);
    if (!request) continue;
    const reply = await handler(request);
    if (reply instanceof Response) return reply.clone();
    return reply ? new Response(JSON.stringify(reply)) : new Response(null, { status: 204 });
  }
  return createErrorResponse(503, 'unavailable');
}

function matchRoute(route: Route, { methodAndPath, ...request }: ReceivedRequest) {
  const match = methodAndPath.match(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  return match && { ...request, params: { ...match.groups } };
}

function rejectOnAbort(signal?: AbortSignal | null): Promise<never> {
  return new Promise((_, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}
