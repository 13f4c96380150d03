export { notifications } from './notifications';
export type { Notice, NoticeAccess, TapAction } from './types';
