import type { Feature } from '../feature';

export const onboarding: Feature = {};
