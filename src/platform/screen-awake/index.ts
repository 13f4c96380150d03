import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'reading';

/** A browser may refuse, on a low battery for one, and the screen then dims as it always does. */
export function keepScreenAwake(awake: boolean): void {
  (awake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => {});
}
