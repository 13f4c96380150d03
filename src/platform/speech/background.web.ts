/** A hidden tab goes on running. */
export const surfaceRestsInBackground: boolean = false;
