// Replaces expo-image-picker with a phone whose permissions are not decided yet.
export const UNDETERMINED_PERMISSION = { granted: false, canAskAgain: true };

export const getCameraPermissionsAsync = jest.fn();
export const getMediaLibraryPermissionsAsync = jest.fn();
export const requestCameraPermissionsAsync = jest.fn();
export const getPendingResultAsync = jest.fn();
export const launchCameraAsync = jest.fn();
export const launchImageLibraryAsync = jest.fn();

export function resetImagePicker() {
  getCameraPermissionsAsync.mockResolvedValue(UNDETERMINED_PERMISSION);
  getMediaLibraryPermissionsAsync.mockResolvedValue(UNDETERMINED_PERMISSION);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  getPendingResultAsync.mockResolvedValue(null);
}

resetImagePicker();
