import * as v from 'valibot';
import { syncedSetting } from '../settings/synced-setting';

/** Minutes of reading a day, or null for no goal. */
export const dailyGoal = syncedSetting('dailyGoal', v.nullable(v.pipe(v.number(), v.minValue(1))), null);

/** Books to finish in a year, or null for no goal. */
export const yearlyGoal = syncedSetting('yearlyGoal', v.nullable(v.pipe(v.number(), v.minValue(1))), null);
