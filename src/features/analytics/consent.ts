import * as v from 'valibot';
import { deviceSetting } from '@/platform/device-settings';

/** Null until the reader has seen the switch and gone on. */
export const analyticsEnabled = deviceSetting('analytics', v.nullable(v.boolean()), null);
