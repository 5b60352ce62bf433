import type { RootState } from './store';

/** Whether there is a member to monitor, which ends as soon as they ask to sign out. */
export const selectIsMember = (state: RootState) =>
  state.session.user?.role === 'member' && !state.phone.signingOut;

/** Queued events belong to one user on one server. */
export const selectQueueOwner = ({ phone, session }: RootState) =>
  `${session.user?.id}@${phone.serverUrl}`;

function ownPages(state: RootState) {
  const owner = selectQueueOwner(state);
  return Object.entries(state.queue).filter(([, page]) => page.owner === owner);
}

export const selectQueuedCount = (state: RootState) =>
  ownPages(state).reduce((count, [, page]) => count + page.events.length, 0);

export function selectOldestQueued(state: RootState) {
  const [pageKey, page] = ownPages(state)[0] ?? [];
  const event = page?.events[0];
  return pageKey && event ? { pageKey, event } : null;
}
