export { notifications } from './notifications';
export type { Notice, NoticeAccess } from './types';
