import { buildPage } from '@test/support/mockApi';

import { flattenPages } from '@/api/pagination';

test('an item that a new post pushed onto the next page appears once', () => {
  const pages = [buildPage([{ id: 'a' }, { id: 'b' }]), buildPage([{ id: 'b' }, { id: 'c' }])];

  expect(flattenPages({ pages, pageParams: [1, 2] })).toEqual([
    { id: 'a' },
    { id: 'b' },
    { id: 'c' },
  ]);
});
