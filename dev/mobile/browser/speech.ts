// PENDING
export const speech = {};
