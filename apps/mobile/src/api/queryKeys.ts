import type { ListPostsParams } from './generated/endpoints.schemas';

/** Every cache key. Invalidating a shorter key invalidates the keys that start with it. */
export const queryKeys = {
  account: ['account'],
  accountProfile: ['account', 'profile'],
  blockedUsers: ['account', 'blockedUsers'],
  unreadAnswers: ['account', 'unreadAnswers'],

  /** Every paged list of cards. */
  postLists: ['postLists'],
  postList: (filters: ListPostsParams) => ['postLists', 'city', filters] as const,
  ownPostList: (status: 'active' | 'closed') => ['postLists', 'own', status] as const,
  allPosts: ['post'],
  post: (postId: string) => ['post', postId] as const,
  allNewPostCounts: ['newPostCount'],
  newPostCount: (filters: ListPostsParams) => ['newPostCount', filters] as const,
  allPostCards: ['postCards'],
  postCards: (postIds: string[]) => ['postCards', postIds] as const,
  allAnswers: ['answers'],
  answers: (postId: string) => ['answers', postId] as const,

  translationLanguages: ['translationLanguages'],
} as const;
