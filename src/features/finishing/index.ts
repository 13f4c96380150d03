import type { Feature } from '../feature';

export const finishing: Feature = {};
