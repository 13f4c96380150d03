export { HAS_KEYBOARD, watchKeys } from './keys';
