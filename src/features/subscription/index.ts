import type { Feature } from '../feature';

export const subscription: Feature = {};
export const Upsell = (): null => null;
