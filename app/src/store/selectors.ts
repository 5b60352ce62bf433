import type { RootState } from './store';

/** Whether there is a member to monitor, which ends as soon as they ask to sign out. */
export const selectIsMember = (state: RootState) =>
  state.session.user?.role === 'member' && !state.phone.signingOut;

/** Queued events belong to one user on one server. */
export const selectQueueOwner = ({ phone, session }: RootState) =>
  `${session.user?.id}@${phone.serverUrl}`;

export function selectQueuedCount(state: RootState) {
  const owner = selectQueueOwner(state);
  return Object.values(state.queue)
    .filter(page => page.owner === owner)
    .reduce((count, page) => count + page.events.length, 0);
}

export function selectOldestQueued(state: RootState) {
  const { queue } = state;
  const owner = selectQueueOwner(state);
  const pageKey = Object.keys(queue).find(key => queue[key]?.owner === owner);
  const event = pageKey && queue[pageKey]?.events[0];
  return event ? { pageKey, event } : null;
}
