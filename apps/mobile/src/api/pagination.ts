import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  results: Item[];
  nextPage: number | null;
}

/** Spread into the options of an infinite query over one of the API's lists. */
export const pageOptions = {
  initialPageParam: 1,
  getNextPageParam: (page: { nextPage: number | null }): number | null => page.nextPage,
};

/** Joins pages and drops repeated ids, which occur when new items shift the page boundaries. */
export function flattenPages<Item extends { id: string }>(data: InfiniteData<Page<Item>>): Item[] {
  const items = data.pages.flatMap((page) => page.results);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

type CachedPages<Item> = InfiniteData<Page<Item>> | undefined;

/** Drops items from cached pages, so that they disappear before the list is refetched. */
export function filterPageItems<Item>(
  data: CachedPages<Item>,
  shouldKeep: (item: Item) => boolean
): CachedPages<Item> {
  if (!data) return undefined;
  const pages = data.pages.map((page) => ({ ...page, results: page.results.filter(shouldKeep) }));
  return { ...data, pages };
}

export function removePageItem<Item extends { id: string }>(
  data: CachedPages<Item>,
  id: string
): CachedPages<Item> {
  return filterPageItems(data, (item) => item.id !== id);
}
