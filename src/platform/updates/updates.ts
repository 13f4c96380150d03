/** Calls `offer` with the way to restart into a new version, once one is ready. Returns the way to stop. */
export type WatchForUpdate = (offer: (restart: () => void) => void) => () => void;

/** The app stores update the phone app. */
export const watchForUpdate: WatchForUpdate = () => () => {};
