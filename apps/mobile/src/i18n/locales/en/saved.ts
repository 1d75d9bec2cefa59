export const saved = {
  title: 'Saved',
  empty: {
    title: 'Nothing saved yet',
    description:
      'Tap the heart on a post to keep it here. Save a search to see how many posts are new.',
    action: 'Start searching',
  },
  posts: {
    title: 'Posts',
    hint: 'Tap the heart on a post to keep it here.',
    save: 'Save post',
    remove: 'Remove from Saved',
    saved: 'Added to Saved',
    removed: 'Removed from Saved',
    ended: 'No longer available',
    limitReached: 'You can save up to {{count}} posts. Remove one in Saved first.',
  },
  searches: {
    title: 'Searches',
    hint: 'Search or filter a list, then save the search to see how many posts are new.',
    save: 'Save this search',
    saved: 'Search saved',
    savedHint: 'Saved. New posts are counted in the Saved tab.',
    remove: 'Remove the search {{title}}',
    removed: 'Search removed',
    cityChanged: 'City changed to {{city}}',
    allCategories: 'All posts',
    newCount_one: '{{count}} new',
    newCount_other: '{{count}} new',
    newCountOverflow: '{{count}}+ new',
    limitReached: 'You can save up to {{count}} searches. Remove one in Saved first.',
  },
  priceRange: {
    between: '{{min}}–{{max}}',
    from: 'From {{min}}',
    upTo: 'Up to {{max}}',
  },
};
