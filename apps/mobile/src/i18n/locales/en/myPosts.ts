export const myPosts = {};
