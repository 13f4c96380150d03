import * as v from 'valibot';
import { LANGUAGES } from '@/i18n';
import { deviceSetting } from '@/platform/device-settings';

export const languageSetting = deviceSetting('language', v.picklist(['system', ...LANGUAGES]), 'system');
export const schemeSetting = deviceSetting('scheme', v.picklist(['system', 'light', 'dark']), 'system');
