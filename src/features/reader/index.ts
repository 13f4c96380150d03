import type { Feature } from '../feature';
import { routeToOpenBook } from './launch-route';
import { ReaderLayer } from './ReaderLayer';
import { ReaderScreen } from './ReaderScreen';
import { ReaderSettings } from './ReaderSettings';

export { useBookIsUp } from './use-book-is-up';

export const reader: Feature = {
  screens: { Reader: { path: 'read/:bookId', component: () => ReaderScreen, immersive: true } },
  layer: () => ReaderLayer,
  settings: () => ReaderSettings,
  launchRoute: routeToOpenBook,
};
