import type { Feature } from '../feature';

export const appearance: Feature = {};
