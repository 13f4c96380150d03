export const highlights = {};
