export { useTranslation } from 'react-i18next';
export { useFormat } from './format';
export { i18n } from './instance';
export { deviceLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
