import { findCity } from '@/features/cities/cities';
import { normalizeFilters } from '@/features/post-list/normalizeFilters';
import { postFiltersSchema } from '@/features/posts/postFilters';

test.each([
  ['district=Usera', {}],
  ['maxPrice=900', {}],
  ['category=help&maxPrice=900&listingType=request', { category: 'help' }],
  ['category=rental&jobType=driver&employment=parttime', { category: 'rental' }],
  ['rentalType=shared', { category: 'rental', rentalType: 'shared' }],
  ['category=rental&maxPrice=900', { category: 'rental', maxPrice: 900, priceUnit: 'month' }],
  ['category=rental&maxPrice=900&priceUnit=hour', { category: 'rental' }],
  ['category=job&priceUnit=hour&includesLodging=false', { category: 'job' }],
  ['category=item&maxPrice=0&priceUnit=month', { category: 'item', maxPrice: 0 }],
  ['category=item&minPrice=900&maxPrice=500', { category: 'item' }],
  ['category=item&minPrice=9.999', { category: 'item', minPrice: 10 }],
  ['q=%20so%00fa%20', { q: 'sofa' }],
  [`q=${'床'.repeat(101)}`, { q: '床'.repeat(100) }],
])('the route parameters %s become filters that the server accepts', (queryString, expected) => {
  const filters = postFiltersSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));

  expect(normalizeFilters(filters, findCity('us-new-york'))).toEqual(expected);
});
