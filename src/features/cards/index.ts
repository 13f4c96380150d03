import type { Feature } from '../feature';

export const cards: Feature = {};
export const openCardEditor = (_quote: { text: string; bookId: string }): void => {};
