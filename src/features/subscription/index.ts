import type { Feature } from '../feature';

export const subscription: Feature = {};
