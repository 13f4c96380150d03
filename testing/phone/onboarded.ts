import { device } from './device';

/** Makes the stand-in phone one whose owner has been through onboarding. */
export const markOnboarded = () => void device.settings.set('device.onboarded', 'true');
