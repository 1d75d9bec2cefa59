import * as Location from 'expo-location';

export const FLUSHING = { latitude: 40.7596, longitude: -73.83 };
export const SHANGHAI = { latitude: 31.23, longitude: 121.47 };

/** Sets what expo-location reports. The test file calls `jest.mock('expo-location')`. */
export function mockLocation({ granted = true, coords = FLUSHING } = {}) {
  const location = jest.mocked(Location);
  location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted });
  location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.getCurrentPositionAsync.mockReset().mockResolvedValue({ coords });
  return location;
}
