import { searchForm } from '@geofence/contract';

/** A place name as it is indexed and searched, so that "St. John's" meets "st johns". */
export const nameForm = (name: string) =>
  searchForm(name)
    .replace(/['‘`ʻʼ.]/g, '')
    .replace(/[\p{P}\p{S} ]+/gu, ' ')
    .trim();
