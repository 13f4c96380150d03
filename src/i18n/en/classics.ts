export const classics = {};
