import { termOf } from '@/domain/dictionary/selection';
import type { Feature } from '../feature';
import { DictionariesScreen } from './DictionariesScreen';

export { sentenceOf } from '@/domain/dictionary/selection';
export { DefinitionSheet } from './DefinitionSheet';
export { DictionariesRow } from './DictionariesScreen';
export { FirstSense } from './FirstSense';
export { KeptWord } from './KeptWord';

export const canLookUp = (selected: string): boolean => termOf(selected) !== '';

export const dictionary: Feature = {
  screens: { Dictionaries: { path: 'settings/dictionaries', component: () => DictionariesScreen } },
};
