export const focus = {};
