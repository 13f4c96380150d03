export const hasMouse = (): boolean => !matchMedia('(pointer: coarse)').matches;
