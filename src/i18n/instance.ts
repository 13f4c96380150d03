import './plural-rules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { de } from './de';
import { en, type Strings } from './en';
import { ka } from './ka';
import { deviceLanguage } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Strings };
  }
}

/** Outside components, translate with `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  // A language's strings are loaded when it is first used.
  resources: {
    get en() {
      return { translation: en };
    },
    get de() {
      return { translation: de };
    },
    get ka() {
      return { translation: ka };
    },
  },
  initAsync: false,
  // Strings are only ever shown as text.
  interpolation: { escapeValue: false },
});
