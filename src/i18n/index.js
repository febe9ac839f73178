import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

export const namespaces = Object.keys(en);

const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en },
  lng: 'en',
  ns: namespaces,
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
});

/** For modules that are not components. Components call `useTranslation`. */
export const translate = i18n.t;
