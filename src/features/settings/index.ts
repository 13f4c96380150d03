import type { Feature } from '../feature';
import { GeneralSettings } from './GeneralSettings';

export { languageSetting, schemeSetting } from './preferences';

export const settings: Feature = { settings: () => GeneralSettings };
