export const postDetail = {};
