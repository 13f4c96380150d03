export { useTranslation } from 'react-i18next';
export { useFormat, type Format } from './format';
export { i18n } from './instance';
export { deviceLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
