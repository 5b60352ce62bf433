import { createInstance } from 'i18next';
import common from './en/common';
import consoleText from './en/console';
import map from './en/map';
import member from './en/member';
import notices from './en/notices';

const translation = { common, console: consoleText, map, member, notices };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Text is never rendered as markup, so escaping would only garble names.
  interpolation: { escapeValue: false },
});
