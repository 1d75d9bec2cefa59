// PENDING
export const audioMock = {};
