import type { Page } from '@geofence/contract';
import type { ApiRequest } from './transport';

/** Creates a record, or changes some fields of the one with this id. */
export interface Saving<Input> {
  id?: string;
  data: Partial<Input>;
}

export const saveRequest = (
  url: string,
  { id, data }: Saving<object>,
): ApiRequest =>
  id
    ? { method: 'PUT', url: `${url}/${id}`, data }
    : { method: 'POST', url, data };

export const listRequest = (url: string, params?: object): ApiRequest => ({
  url,
  params,
  isReply: (body: Partial<Page<unknown>>) => Array.isArray(body.items),
});

export const itemsOf = <Item>(page: Page<Item>) => page.items;

/** Options for a list that the server hands out page by page. The first has no cursor. */
export const pagedBy = (url: string) => ({
  query: ({ queryArg, pageParam }: { queryArg: object; pageParam: string }) =>
    listRequest(url, { ...queryArg, cursor: pageParam || undefined }),
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (last: Page<unknown>) => last.nextCursor,
  },
  // Coming back to a long list would otherwise reload every page that it once had.
  keepUnusedDataFor: 0,
});

/** An editor must start from what is stored now, never from an earlier visit's copy. */
export const NEVER_REUSED = { keepUnusedDataFor: 0 };
