export const cities = {};
