import { array, object, type InferType } from 'yup';
import {
  MAX_MESSAGES_PER_POLL,
  MAX_POLL_WAIT_S,
  SIGN_IN_CODE_LENGTH,
} from '../limits';
import { PERMISSION_STATES } from '../records';
import { plainText } from '../text';
import {
  choice,
  id,
  parsedText,
  phone,
  text,
  timeZone,
  wholeNumber,
} from './fields';

const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`;

function parseCode(typed: string) {
  const code = plainText(typed).replace(/[\s-]/g, '');
  return code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code)
    ? code
    : null;
}

export const codeRequestSchema = object({ phone });

export const verifySchema = object({
  phone,
  code: parsedText(parseCode, CODE_MESSAGE).required(CODE_MESSAGE),
});

export const refreshSchema = object({
  refreshToken: text('Must be a refresh token').required(),
});

export const deviceSchema = object({
  permissionState: choice(PERMISSION_STATES),
  pushToken: text('Must be a push token')
    .matches(/^[!-~]{1,512}$/, 'Must be a push token')
    .nullable(),
  timeZone,
});

export const pollSchema = object({
  wait: wholeNumber(0, MAX_POLL_WAIT_S).default(0),
});

export const acknowledgeSchema = object({
  ids: array(id.required())
    .typeError('Must be a list of ids')
    .max(MAX_MESSAGES_PER_POLL)
    .required(),
});

export type DeviceReport = InferType<typeof deviceSchema>;
