import type { Feature } from '../feature';
import { AnalyticsLayer } from './AnalyticsLayer';
import { AnalyticsSettings } from './AnalyticsSwitch';

export { AnalyticsSwitch } from './AnalyticsSwitch';

export const analytics: Feature = { layer: () => AnalyticsLayer, settings: () => AnalyticsSettings };
