export { watchOnline } from './watch-online';
