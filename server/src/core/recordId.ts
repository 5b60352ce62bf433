import { NIL, v4, v5 } from 'uuid';

/** An owner's draft always gets the same id, so sending it again after a lost reply makes no second record. */
export const recordId = (ownerId: string, draftId?: string) =>
  draftId ? v5(`${ownerId}/${draftId}`, NIL) : v4();
