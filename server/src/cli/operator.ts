import type { PersonInput } from '@geofence/contract';
import type { Settings } from '../hosting/settings';
import { openStorage, storageName } from '../hosting/storage';
import { addOperator } from '../users/operators';

export async function operatorAdd(settings: Settings, person: PersonInput) {
  const database = await openStorage(settings);
  try {
    const { user, created } = await addOperator(database, person);
    console.log(
      `${created ? 'Added' : 'Restored'} the operator ${user.displayName}, ${user.phone}, in ${storageName(settings)}`,
    );
  } finally {
    await database.close();
  }
}
