import type { Strings } from '../en';

export const onboarding: Strings['onboarding'] = {};
