import { findNearestCity } from '@/features/cities/nearestCity';

test.each([
  ['Flushing', 40.7596, -73.83, 'us-new-york'],
  ['Monterey Park', 34.0625, -118.1228, 'us-los-angeles'],
  ['Irvine', 33.6846, -117.8265, 'us-los-angeles'],
  ['San Jose', 37.3382, -121.8863, 'us-san-francisco'],
  ['Usera', 40.3826, -3.7063, 'es-madrid'],
  ['Macrolotto', 43.86, 11.07, 'it-prato'],
  ['Hurstville', -33.9677, 151.1026, 'au-sydney'],
  ['149 km north of Perth', -30.6123, 115.8613, 'au-perth'],
  ['151 km north of Perth', -30.5943, 115.8613, undefined],
])('the nearest city to %s', (_name, latitude, longitude, expectedId) => {
  expect(findNearestCity({ latitude, longitude })?.id).toBe(expectedId);
});
