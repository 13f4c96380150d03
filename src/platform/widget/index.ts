export { showWidget } from './widget';
