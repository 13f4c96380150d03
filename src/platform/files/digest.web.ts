import { bookSurface } from '../surface';

/** The browser's own digest needs the whole file in memory, and the surface's worker streams it. */
export const digest = (url: string): Promise<string> => bookSurface.call('hash', { url });
