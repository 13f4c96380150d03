import type { Feature } from '../feature';

export const incoming: Feature = {};
