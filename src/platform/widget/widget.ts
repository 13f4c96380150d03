import type { ShowWidget } from './types';

/** Only iOS has the widget. */
export const showWidget: ShowWidget = () => {};
