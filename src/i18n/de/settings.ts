import type { Strings } from '../en';

export const settings: Strings['settings'] = {
  scheme: 'Farben der App',
  schemes: { system: 'Automatisch', light: 'Hell', dark: 'Dunkel' },
  language: 'Sprache',
  deviceLanguage: 'Wie dieses Gerät',
};
