export { watchIncomingFiles } from './incoming';
