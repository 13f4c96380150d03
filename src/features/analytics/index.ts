import type { Feature } from '../feature';

export const analytics: Feature = {};
