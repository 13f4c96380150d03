export const settings = {
  scheme: 'Colours of the app',
  schemes: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: 'Language',
  deviceLanguage: 'Same as this device',
};
