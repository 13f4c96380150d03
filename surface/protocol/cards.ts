export const cardCalls = {};

export const cardEvents = {};
