import { object, type InferType } from 'yup';
import { MAX_PERSON_NAME_LENGTH, MAX_PLACE_NAME_LENGTH } from '../limits';
import { AFFILIATION_STATUSES } from '../records';
import { choice, id, name, phone } from './fields';

export const affiliationSchema = object({
  name: name(MAX_PLACE_NAME_LENGTH),
  status: choice(AFFILIATION_STATUSES),
});

export const newAffiliationSchema = affiliationSchema.shape({ draftId: id });

/** A number and a name: an invited admin, or a new operator. */
export const personSchema = object({
  phone,
  displayName: name(MAX_PERSON_NAME_LENGTH),
});

export type AffiliationInput = InferType<typeof affiliationSchema>;
export type NewAffiliation = InferType<typeof newAffiliationSchema>;
export type PersonInput = InferType<typeof personSchema>;
