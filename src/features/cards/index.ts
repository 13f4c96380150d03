import type { Feature } from '../feature';
import { CardScreen } from './CardScreen';

export { openCardEditor } from './draft';

export const cards: Feature = { screens: { Card: { path: 'card', component: () => CardScreen } } };
