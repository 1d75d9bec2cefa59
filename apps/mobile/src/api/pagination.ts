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

/** Drops an item from cached pages, so that it disappears before the list is refetched. */
export function removePageItem<Item extends { id: string }>(
  data: InfiniteData<Page<Item>> | undefined,
  id: string
): InfiniteData<Page<Item>> | undefined {
  if (!data) return undefined;
  const pages = data.pages.map((page) => ({
    ...page,
    results: page.results.filter((item) => item.id !== id),
  }));
  return { ...data, pages };
}
