export { focusFirstControl, HAS_KEYBOARD, onBackButton, watchKeys } from './keys';
