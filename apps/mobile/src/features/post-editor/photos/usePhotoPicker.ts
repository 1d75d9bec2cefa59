import * as ImagePicker from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { showToast } from '@/components/toast';

import type { EditorParams } from '../editorParams';
import { setInterruptedEditor } from '../interruptedEditor';

export const PHOTO_SOURCES = ['library', 'camera'] as const;

export type PhotoSource = (typeof PHOTO_SOURCES)[number];

interface PhotoPickerOptions {
  params: EditorParams;
  /** How many more photos fit. It must not be 0 when picking, which the library reads as no limit. */
  maxCount: number;
  onPick: (uris: string[]) => void;
}

interface PhotoPicker {
  deniedSources: PhotoSource[];
  pickPhotos: (source: PhotoSource) => Promise<void>;
}

/** Finds the sources that only the system's settings can allow again. */
async function findDeniedSources(): Promise<PhotoSource[]> {
  const permissions = {
    library: await ImagePicker.getMediaLibraryPermissionsAsync(),
    camera: await ImagePicker.getCameraPermissionsAsync(),
  };
  return PHOTO_SOURCES.filter(
    (source) => !permissions[source].granted && !permissions[source].canAskAgain
  );
}

/** Resolves to null if the user refuses the camera. The system's library picker asks nothing. */
async function launchPicker(
  source: PhotoSource,
  selectionLimit: number
): Promise<ImagePicker.ImagePickerResult | null> {
  if (source === 'library') {
    return ImagePicker.launchImageLibraryAsync({
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? ImagePicker.launchCameraAsync() : null;
}

export function usePhotoPicker({ params, maxCount, onPick }: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const [deniedSources, setDeniedSources] = useState<PhotoSource[]>([]);

  function acceptResult(
    result: ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult | null
  ): void {
    const assets = result && 'assets' in result ? result.assets : null;
    // Some Android galleries ignore selectionLimit.
    if (assets) onPick(assets.slice(0, maxCount).map((asset) => asset.uri));
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    setInterruptedEditor(params);
    try {
      acceptResult(await launchPicker(source, maxCount));
    } catch {
      showToast(t(`editor.photos.unavailable.${source}`), 'danger');
    }
    setInterruptedEditor(null);
    setDeniedSources(await findDeniedSources());
  }

  // Android hands over, once, the result of a picker during which it killed the app.
  const collectPendingResult = useEffectEvent(async () => {
    acceptResult(await ImagePicker.getPendingResultAsync());
  });
  useEffect(() => void collectPendingResult(), []);

  useEffect(() => {
    const refreshPermissions = (): void => void findDeniedSources().then(setDeniedSources);
    refreshPermissions();
    const subscription = AppState.addEventListener('change', refreshPermissions);
    return () => subscription.remove();
  }, []);

  return { deniedSources, pickPhotos };
}
