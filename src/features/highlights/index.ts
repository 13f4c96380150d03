import type { Feature } from '../feature';

export const highlights: Feature = {};
