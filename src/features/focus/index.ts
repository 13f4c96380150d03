import type { Feature } from '../feature';
import { FocusLayer } from './FocusLayer';
import { FocusSettings } from './FocusSettings';
import { PaperScreen } from './PaperScreen';
import { bookInFocus, isPaper } from './return-to-book';
import { StartScreen } from './StartScreen';

export { DeepFocusRows } from './DeepFocusRows';
export { FocusBar } from './FocusBar';
export { FocusCountdown } from './FocusCountdown';
export { FocusOnPage } from './FocusOnPage';
export { FocusSheet } from './FocusSheet';
export { FocusSummary } from './FocusSummary';
export { accessChanges, askForNotices } from './notice-access';
export { NoticeAccessRow } from './NoticeAccessRow';
export { PageReachedSheet } from './PageReachedSheet';
export { ParkedThoughts } from './ParkedThoughts';
export { parkThought } from './ParkSheet';
export { hideTextSetting, minutesSetting, modeSetting, usualLabel } from './preferences';
export { isWithBook, watchPresence } from './presence';
export { publicWords } from './public-words';
export { useFocusRunning, useRunningFocus } from './use-focus';

export const focus: Feature = {
  screens: {
    Focus: { path: 'focus', component: () => StartScreen },
    Paper: { path: 'paper/:bookId', component: () => PaperScreen },
  },
  layer: () => FocusLayer,
  settings: () => FocusSettings,
  async launchRoute(store) {
    const book = await bookInFocus(store);
    return book && { name: isPaper(book) ? 'Paper' : 'Reader', params: { bookId: book.id } };
  },
};
