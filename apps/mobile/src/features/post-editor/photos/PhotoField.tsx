import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/Banner';
import { Field } from '@/components/Field';
import { Spinner } from '@/components/Spinner';
import { showToast } from '@/components/toast';
import { getErrorMessage } from '@/i18n/errorMessages';
import { getServices } from '@/services/registry';

import { type DraftPhoto, MAX_PHOTO_COUNT } from '../draftPhotos';
import { useEditor } from '../editorContext';
import { Counter } from '../fields/Counter';
import { FieldContainer } from '../fields/FieldContainer';
import type { PostFormValues } from '../postFormValues';
import { findUploadError } from './PhotoQueue';
import { PhotoSourceButton } from './PhotoSourceButton';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoTile, TILE_GAP } from './PhotoTile';
import { PHOTO_SOURCES, usePhotoPicker } from './usePhotoPicker';

export function PhotoField(): ReactElement {
  const { t } = useTranslation();
  const { params, photoQueue } = useEditor();
  const { field, fieldState } = useController<PostFormValues, 'photos'>({ name: 'photos' });
  const photos = field.value;
  const importCount = useStore(photoQueue.store, (state) => state.importCount);
  const uploadError = useStore(photoQueue.store, findUploadError);
  const photoCount = photos.length + importCount;
  const { deniedSources, pickPhotos } = usePhotoPicker({
    params,
    maxCount: MAX_PHOTO_COUNT - photoCount,
    onPick: addPhotos,
  });
  const availableSources = PHOTO_SOURCES.filter(
    (source) => photoCount < MAX_PHOTO_COUNT && !deniedSources.includes(source)
  );

  async function addPhotos(uris: string[]): Promise<void> {
    const areAllReadable = await photoQueue.addPhotos(uris);
    if (!areAllReadable) showToast(t('errors.image_invalid'), 'danger');
  }

  function makeCover(cover: DraftPhoto): void {
    field.onChange([cover, ...photos.filter(({ id }) => id !== cover.id)]);
  }

  return (
    <FieldContainer name="photos">
      <Field
        label={t('editor.photos.label')}
        labelAccessory={<Counter count={photoCount} max={MAX_PHOTO_COUNT} />}
        hint={photos.length > 1 ? t('editor.photos.coverHint') : undefined}
        error={uploadError ? getErrorMessage(uploadError) : fieldState.error?.message}
      >
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <PhotoThumbnail
              key={photo.id}
              photo={photo}
              index={index}
              onMakeCover={() => makeCover(photo)}
            />
          ))}
          {Array.from({ length: importCount }, (_, index) => (
            <PhotoTile key={index}>
              <Spinner />
            </PhotoTile>
          ))}
          {availableSources.map((source) => (
            <PhotoSourceButton key={source} source={source} onPress={() => pickPhotos(source)} />
          ))}
        </View>
        {deniedSources.map((source) => (
          <Banner
            key={source}
            tone="neutral"
            icon={CameraOff}
            message={t(`editor.photos.denied.${source}`)}
            action={{
              label: t('common.openSettings'),
              onPress: () => getServices().system.openSettings(),
            }}
          />
        ))}
      </Field>
    </FieldContainer>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
