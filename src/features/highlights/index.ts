import type { Feature } from '../feature';
import { HighlightsLayer } from './HighlightsLayer';
import { HighlightsScreen } from './HighlightsScreen';
import { LabelsScreen } from './LabelsScreen';

export { BookHighlights } from './BookHighlights';
export { HighlightList } from './HighlightList';
export { HighlightSheet } from './HighlightSheet';
export { SelectionMenu } from './SelectionMenu';

export const highlights: Feature = {
  screens: {
    Highlights: { path: 'highlights', component: () => HighlightsScreen },
    Labels: { path: 'labels', component: () => LabelsScreen },
  },
  layer: () => HighlightsLayer,
};
