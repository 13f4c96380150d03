export { isAttended, watchAttention } from './attention';
