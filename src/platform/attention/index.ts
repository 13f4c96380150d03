export { watchAttention } from './attention';
