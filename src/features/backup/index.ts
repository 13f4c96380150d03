import type { Feature } from '../feature';

export const backup: Feature = {};
