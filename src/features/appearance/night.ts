import { useEffect } from 'react';
import * as v from 'valibot';
import { getAppearanceChanges } from '@/data/settings/appearance';
import { deviceSetting } from '@/platform/device-settings';
import { useLive } from '../live';

/** Whether the reader chose Night. It is copied out of the database, so that a launch is dark from its first frame. */
export const nightSetting = deviceSetting('night', v.boolean(), false);

export function useNightAroundBook(): void {
  const defaults = useLive(getAppearanceChanges, null);
  useEffect(() => defaults && nightSetting.set(defaults.theme === 'night'), [defaults]);
}
