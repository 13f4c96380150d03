import type { Feature } from '../feature';
import { HighlightsScreen } from './HighlightsScreen';
import { Indexer } from './Indexer';
import { LabelsScreen } from './LabelsScreen';

export { BookHighlights } from './BookHighlights';
export { HighlightSheet } from './HighlightSheet';
export { SelectionMenu } from './SelectionMenu';

export const highlights: Feature = {
  screens: {
    Highlights: { path: 'highlights', component: () => HighlightsScreen },
    Labels: { path: 'labels', component: () => LabelsScreen },
  },
  layer: () => Indexer,
};
