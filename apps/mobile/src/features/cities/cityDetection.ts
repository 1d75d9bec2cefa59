import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as Location from 'expo-location';

import type { City } from '@/api/generated/endpoints.schemas';

import { findNearestCity } from './nearestCity';

const POSITION_TIMEOUT_MS = 8000;
const MAX_POSITION_AGE_MS = 30 * 60 * 1000;

export const LOCATION_FAILURES = ['denied', 'unavailable', 'tooFar'] as const;

export type LocationFailure = (typeof LOCATION_FAILURES)[number];

type CityDetection = { status: 'found'; city: City } | { status: LocationFailure };

async function getPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return recentPosition ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low });
}

/** expo-location has no timeout option. */
function getPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS
    );
    getPosition()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** The position is compared with the bundled cities here. It is never stored or sent. */
async function detectCity(): Promise<CityDetection> {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const city = findNearestCity((await getPositionWithTimeout()).coords);
    return city ? { status: 'found', city } : { status: 'tooFar' };
  } catch {
    return { status: 'unavailable' };
  }
}

export function useCityDetectionMutation(): UseMutationResult<CityDetection, Error, void> {
  return useMutation({ mutationFn: detectCity });
}
