import { SERVER_URL } from '@env';
import PhoneSupport from './specs/NativePhoneSupport';

// babel.config.js refuses to make a release bundle without an HTTPS address.
export const serverUrl = (
  SERVER_URL || (__DEV__ ? 'http://127.0.0.1:8080' : '')
)
  // The address may have been copied from the browser build.
  .replace(/(\/app)?\/*$/, '');

/** Google's map crashes without a key. Apple's needs none. */
export const canShowMap = PhoneSupport?.hasMapsKey() ?? true;
