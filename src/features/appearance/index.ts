import type { Feature } from '../feature';
import { ReadingSettingsScreen } from './ReadingSettings';

export { AppearanceSheet } from './AppearanceSheet';
export { BedLight } from './BedLight';
export { BookTypeface } from './BookTypeface';
export { nightSetting, useNightAroundBook } from './night';
export { ReadingDefaultsRow } from './ReadingSettings';
export { useAppearance, type AppearanceControl } from './use-appearance';

export const appearance: Feature = {
  screens: { ReadingSettings: { path: 'settings/reading', component: () => ReadingSettingsScreen } },
};
