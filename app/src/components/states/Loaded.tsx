import type { ReactNode } from 'react';
import { LoadFailure } from './LoadFailure';
import { Loading } from './Loading';

export interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface Props<Data> {
  query: Query<Data>;
  children(data: Data): ReactNode;
}

/** A query's loading and failed states, until it has data for its children. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  return query.error && !query.isFetching ? (
    <LoadFailure error={query.error} onRetry={query.refetch} />
  ) : (
    <Loading />
  );
}

/** Says so when a query's data could not be brought up to date. */
export function StaleNotice({ query }: { query: Query<unknown> }) {
  return query.error && query.currentData !== undefined ? (
    <LoadFailure stale error={query.error} onRetry={query.refetch} />
  ) : null;
}
