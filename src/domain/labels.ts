/** The six labels. Their ids are the same on every device, and only their names can be changed. */
export const LABEL_COLOURS = {
  yellow: '#f5c93b',
  green: '#7cc66b',
  blue: '#6bb3ee',
  pink: '#f28bb1',
  purple: '#b394ea',
  orange: '#f59a4b',
} as const;

export type LabelId = keyof typeof LABEL_COLOURS;
export const LABEL_IDS = Object.keys(LABEL_COLOURS) as LabelId[];

/** A label that a newer version added shows as the first. */
export const knownLabel = (id: string): LabelId => LABEL_IDS.find((known) => known === id) ?? 'yellow';
