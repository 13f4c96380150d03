import type { Feature } from '../feature';

export const dictionary: Feature = {};
