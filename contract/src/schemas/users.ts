import { array, object, type InferType } from 'yup';
import { MAX_FENCES_PER_MEMBER } from '../limits';
import { personSchema } from './affiliations';
import { choice, cursor, flag, id, searchText } from './fields';

export const userSchema = personSchema.shape({
  affiliationId: id.required('Choose an affiliation'),
  role: choice(['member', 'admin'] as const),
  geofenceIds: array(id.required())
    .typeError('Must be a list of ids')
    .max(
      MAX_FENCES_PER_MEMBER,
      `A member can have up to ${MAX_FENCES_PER_MEMBER} geofences`,
    ),
  active: flag,
});

export const userSearchSchema = object({
  affiliationId: id,
  q: searchText,
  cursor,
});

export type UserInput = InferType<typeof userSchema>;
export type UserSearch = InferType<typeof userSearchSchema>;
