import type { Feature } from '../feature';
import { FocusLayer } from './FocusLayer';
import { FocusSettings } from './FocusSettings';
import { bookInFocus } from './return-to-book';

export { DeepFocusRows } from './DeepFocusRows';
export { FocusCountdown } from './FocusCountdown';
export { FocusSheet } from './FocusSheet';
export { FocusSummary } from './FocusSummary';
export { accessChanges, askForNotices } from './notice-access';
export { NoticeAccessRow } from './NoticeAccessRow';
export { hideTextSetting } from './preferences';
export { publicWords } from './public-words';
export { useFocusRunning } from './use-focus';

export const focus: Feature = {
  layer: () => FocusLayer,
  settings: () => FocusSettings,
  async launchRoute(store) {
    const bookId = await bookInFocus(store);
    return bookId ? { name: 'Reader', params: { bookId } } : null;
  },
};
