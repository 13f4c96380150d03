export { lockScreen } from './lock-screen';
export type { FocusDisplay } from './types';
