import { bookWidget } from './BookWidget';
import type { ShowWidget } from './types';

export const showWidget: ShowWidget = (timeline) =>
  bookWidget.updateTimeline(timeline.map(({ at, content }) => ({ date: new Date(at), props: content })));
