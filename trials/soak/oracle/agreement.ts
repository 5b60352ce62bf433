import type { AssignedGeofence } from '@geofence/contract';
import { sideOf } from '../../../app/src/monitoring/tracks';
import type { Handset } from '../handset';
import { isWatched, latest, type World } from '../world';
import { clearSide, fail } from './truth';

/** Once faults have stopped, the phone, the server and the truth must say the same. */
export function checkAgreement(
  world: World,
  handset: Handset,
  assigned: AssignedGeofence[],
) {
  const complain = (what: string) =>
    fail(world, 'agreement', world.agenda.now(), what);
  const { session, monitoring } = handset.app().store.getState();
  if (!session.user) {
    complain('The member was signed out');
  }
  if (handset.hasQueued()) {
    complain('The queue is not empty');
  }
  for (const { id, name, editions } of world.sites) {
    const edition = latest(editions);
    const track = monitoring.tracks[id];
    if (Boolean(track) !== isWatched(edition)) {
      complain(`${name} is out of date on the phone`);
    } else if (track) {
      const onServer = assigned.find(fence => fence.id === id)?.presence?.inside
        ? 'inside'
        : 'outside';
      const side = clearSide(latest(world.stops), edition);
      const truth = side && (side === 'enter' ? 'inside' : 'outside');
      if (sideOf(track) !== onServer || (truth ?? onServer) !== onServer) {
        complain(
          `${name}: phone ${sideOf(track)}, server ${onServer}, truth ${truth}`,
        );
      }
    }
  }
}
