export const light = {};
