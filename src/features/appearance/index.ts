import type { Feature } from '../feature';
import { ReadingSettings, ReadingSettingsScreen } from './ReadingSettings';

export { AppearanceSheet } from './AppearanceSheet';
export { BookTypeface } from './BookTypeface';
export { useAppearance, type AppearanceControl } from './use-appearance';

export const appearance: Feature = {
  screens: { ReadingSettings: { path: 'settings/reading', component: () => ReadingSettingsScreen } },
  settings: () => ReadingSettings,
};
