import type { Feature } from '../feature';
import { CelebrationLayer } from './Celebration';

export { celebrate, useCelebrated } from './state';

export const finishing: Feature = { layer: () => CelebrationLayer };
