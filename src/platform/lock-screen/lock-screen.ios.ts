import { focusActivity } from './FocusActivity';
import type { LockScreen } from './types';

/** An activity's link is fixed at its start, so another Focus or another book needs a new one. */
let startedFor: string | null = null;

export const lockScreen: LockScreen = {
  async show(focus) {
    const key = focus && `${focus.id} ${focus.url}`;
    const shown = focusActivity.getInstances();
    // An update without the stale date would clear it. One that the reader swiped away stays away.
    if (focus && key === startedFor) return shown[0]?.update(focus, new Date(focus.endsAt));

    startedFor = null;
    await Promise.all(shown.map((activity) => activity.end('immediate')));
    if (!focus) return;
    try {
      focusActivity.start(focus, focus.url, new Date(focus.endsAt));
      startedFor = key;
    } catch {
      // Live Activities are turned off, or the app is in the background. The next call tries again.
    }
  },
};
