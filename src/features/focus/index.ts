import type { Feature } from '../feature';

export const focus: Feature = {};
