import type { City } from '@/api/generated/endpoints.schemas';

import { cities } from './cities';

const MAX_DISTANCE_KM = 150;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface Coordinates {
  latitude: number;
  longitude: number;
}

/** The great-circle distance, by the haversine formula. */
function getDistanceKm({ latitude, longitude }: Coordinates, city: City): number {
  const haversine =
    Math.sin(((city.lat - latitude) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(latitude * RADIANS_PER_DEGREE) *
      Math.cos(city.lat * RADIANS_PER_DEGREE) *
      Math.sin(((city.lng - longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** Returns the nearest bundled city within MAX_DISTANCE_KM of `coordinates`. */
export function findNearestCity(coordinates: Coordinates): City | undefined {
  let nearestCity: City | undefined;
  let nearestDistanceKm = MAX_DISTANCE_KM;
  for (const city of cities) {
    const distanceKm = getDistanceKm(coordinates, city);
    if (distanceKm <= nearestDistanceKm) {
      nearestCity = city;
      nearestDistanceKm = distanceKm;
    }
  }
  return nearestCity;
}
