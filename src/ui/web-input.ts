export interface Pressing {
  role: string;
  onPress?(): void;
  onMenu?(): void;
}

/** Phones have no right-click, and handle keys themselves. */
export const webInput = (_pressing: Pressing): object => ({});
