import type { Feature } from '../feature';

export const classics: Feature = {};
