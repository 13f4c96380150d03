export { watchForUpdate } from './updates';
