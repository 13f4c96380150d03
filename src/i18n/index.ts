export { currentFormat, useFormat } from './format';
export { i18n, useTranslation } from './instance';
export { deviceLanguage, LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
