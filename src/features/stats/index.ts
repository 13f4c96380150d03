import type { Feature } from '../feature';
import { StatsScreen } from './StatsScreen';

export const stats: Feature = { screens: { Stats: { path: 'stats', component: () => StatsScreen } } };
export { useMinutesLeft } from './use-minutes-left';
