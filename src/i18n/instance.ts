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

// Modules load when first used, so the hook comes from here: it must not run before the instance is set up.
export { useTranslation } from 'react-i18next';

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
