import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../src/generated/api';

export type TeacherClient = Client<paths>;

/** A Teacher API client whose calls throw unless the response has a 2xx status. */
export function createTeacherClient(baseUrl: string, apiKey: string): TeacherClient {
  const api = createClient<paths>({ baseUrl, headers: { Authorization: `Bearer ${apiKey}` } });
  api.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      throw new Error(
        `${request.method} ${request.url} returned ${response.status}: ${await response.text()}`,
      );
    },
    onError: ({ error }) =>
      new Error(`No server answers at ${baseUrl}. Start it with "npm run dev".`, { cause: error }),
  });
  return api;
}

export async function getData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await call;
  if (data === undefined) throw new Error('The response has no body.');
  return data;
}

export async function listAllPages<Item>(
  getPage: (cursor?: string) => Promise<{ data?: { items: Item[]; nextCursor: string | null } }>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await getData(getPage(cursor));
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}
