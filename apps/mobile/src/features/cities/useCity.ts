import type { City } from '@/api/generated/endpoints.schemas';
import { usePreferencesStore } from '@/features/preferences/preferencesStore';

import { findCity } from './cities';

/** The user's city, or undefined before onboarding ends. */
export function useOptionalCity(): City | undefined {
  return findCity(usePreferencesStore((preferences) => preferences.cityId));
}

/** The user's city, for the routes that RootStack opens only after onboarding. */
export function useCity(): City {
  const city = useOptionalCity();
  if (!city) throw new Error('useCity was called on a route that is reachable before onboarding.');
  return city;
}
