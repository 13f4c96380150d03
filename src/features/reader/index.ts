import type { Feature } from '../feature';

export const reader: Feature = {};
