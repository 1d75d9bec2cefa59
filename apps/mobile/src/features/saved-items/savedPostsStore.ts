import * as z from 'zod';

import type { PostCard } from '@/api/generated/endpoints.schemas';
import { applyExpiry } from '@/features/posts/postExpiry';
import { createPersistedStore } from '@/storage/persistedStore';
import { buildStoredListSchema } from '@/storage/storedListSchema';

import { postCardSchema } from './postCardSchema';

/** As many as one request for cards accepts. */
export const MAX_SAVED_POST_COUNT = 100;

/** Holds each saved post's last known card, newest save first, so that the list works offline. */
export const useSavedPostsStore = createPersistedStore({
  name: 'savedPosts',
  version: 1,
  schema: z.object({
    entries: buildStoredListSchema(z.object({ card: postCardSchema, fetchedAt: z.number() })),
  }),
  initialState: { entries: [] },
});

export function useSavedCards(): PostCard[] {
  const { entries } = useSavedPostsStore();
  return entries.map(({ card, fetchedAt }) => applyExpiry(card, fetchedAt));
}

export function useSavedCard(postId: string): PostCard | undefined {
  return useSavedCards().find((card) => card.id === postId);
}

/** Returns false, and saves nothing, at MAX_SAVED_POST_COUNT. */
export function savePost(post: PostCard): boolean {
  const { entries } = useSavedPostsStore.getState();
  if (entries.length >= MAX_SAVED_POST_COUNT) return false;
  const entry = { card: postCardSchema.parse(post), fetchedAt: Date.now() };
  useSavedPostsStore.setState({ entries: [entry, ...entries] });
  return true;
}

export function removeSavedPost(postId: string): void {
  useSavedPostsStore.setState(({ entries }) => ({
    entries: entries.filter(({ card }) => card.id !== postId),
  }));
}

/** Stores the server's cards of all saved posts. A post that `currentCards` lacks is gone. */
export function updateSavedCards(currentCards: PostCard[], fetchedAt: number): void {
  const cardsById = new Map(currentCards.map((card) => [card.id, card]));
  useSavedPostsStore.setState(({ entries }) => ({
    entries: entries.map(({ card }) => ({
      card: cardsById.get(card.id) ?? { ...card, status: 'removed', thumbnailUrl: null },
      fetchedAt,
    })),
  }));
}
