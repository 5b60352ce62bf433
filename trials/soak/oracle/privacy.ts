import { coordinatesIn, pointOf } from '../ground';
import type { Handset } from '../handset';
import type { World } from '../world';
import { fail } from './truth';

export function checkHasNoCoordinates(
  world: World,
  where: string,
  text: string,
) {
  if (coordinatesIn(text).length > 0) {
    fail(world, 'privacy', world.agenda.now(), `${where} holds ${text}`);
  }
}

/** The only coordinates that the phone may ever store are the centres of fences. */
export function watchStorage(world: World, { phone }: Handset) {
  let checked = phone.state.rows;
  phone.subscribe(() => {
    const { rows } = phone.state;
    const written =
      rows === checked
        ? []
        : Object.keys(rows).filter(key => rows[key] !== checked[key]);
    checked = rows;
    for (const key of written) {
      const isCentre = (coordinate: string) =>
        world.sites.some(({ editions }) =>
          editions.some(edition =>
            Object.values(pointOf(edition)).includes(Number(coordinate)),
          ),
        );
      if (!coordinatesIn(rows[key] ?? '').every(isCentre)) {
        fail(
          world,
          'privacy',
          world.agenda.now(),
          `The phone stores a position in ${key}`,
        );
      }
    }
  });
}
