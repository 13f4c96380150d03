export interface Pressing {
  role: string;
  onPress?(): void;
  onMenu?(): void;
}

/** Phones have no right-click, and handle keys themselves. */
export const webInput = (_pressing: Pressing): object => ({});

/** Phones have no tab order to take a view out of. */
export const HIDDEN: object = {};

export const SEEN_ON_FOCUS: object = {};
