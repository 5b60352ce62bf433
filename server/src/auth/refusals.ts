import type { Bit } from '../core/database/tables';
import { ApiError } from '../core/errors';

export const unauthenticated = () =>
  new ApiError('unauthenticated', 'Sign in to continue.');

export const accountDisabled = () =>
  new ApiError(
    'account_disabled',
    'This account is disabled. Contact your administrator.',
  );

export const isDisabled = (user: { active: Bit; deleted: Bit }) =>
  !user.active || !!user.deleted;
