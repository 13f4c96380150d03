/** All that needs Reanimated loads as one piece. With two, Metro would put it among what every launch loads. */
import { lazy } from 'react';

export const Confetti = lazy(async () => ({ default: (await import('./parts')).Confetti }));
export const CrosshairLine = lazy(async () => ({ default: (await import('./parts')).CrosshairLine }));
