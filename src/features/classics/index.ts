import type { Feature } from '../feature';
import { ClassicScreen } from './ClassicScreen';
import { ClassicsScreen } from './ClassicsScreen';
import { PendingDownloads } from './downloads';

export const classics: Feature = {
  screens: {
    Classics: { path: 'classics', component: () => ClassicsScreen },
    Classic: { path: 'classic/:id', component: () => ClassicScreen },
  },
  layer: () => PendingDownloads,
};
