import { MAX_PHOTO_COUNT } from '@takeout/domain/listing/photo';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/services-context';
import { Banner } from '../../../ui/banner';
import { SPACING } from '../../../ui/theme/tokens';
import { useEditedListing } from '../edited-listing';
import { FailedUploadRow } from './failed-upload-row';
import { PhotoSheet } from './photo-sheet';
import { AddPhotoTile, SavedPhotoTile, UploadTile } from './photo-tiles';
import { usePhotoPicker } from './use-photo-picker';
import { usePhotoUploads } from './use-photo-uploads';

export function PhotoSection(): ReactNode {
  const { t } = useTranslation(['listing-editor', 'common']);
  const { linking } = useServices();
  const { photos } = useEditedListing();
  const { uploads, uploadImages, retryUpload, removeUpload } = usePhotoUploads();
  const { pickPhotos, refusal } = usePhotoPicker(uploadImages);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  const photoCount = photos.length + uploads.length;
  const settingsAction = { label: t('common:openSettings'), onPress: linking.openSettings };

  return (
    <>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <SavedPhotoTile
            key={photo.id}
            photo={photo}
            index={index}
            onPress={() => setOpenPhotoId(photo.id)}
          />
        ))}
        {uploads.map((upload) => (
          <UploadTile key={upload.id} upload={upload} />
        ))}
        {photoCount < MAX_PHOTO_COUNT && (
          <AddPhotoTile
            photoCount={photoCount}
            onPress={() => pickPhotos(MAX_PHOTO_COUNT - photoCount)}
          />
        )}
      </View>
      {refusal && (
        <Banner
          tone="warning"
          message={t(`photos.${refusal}`, { limit: MAX_PHOTO_COUNT })}
          action={refusal === 'denied' ? settingsAction : undefined}
        />
      )}
      {uploads.map(
        (upload) =>
          upload.status === 'failed' && (
            <FailedUploadRow
              key={upload.id}
              upload={upload}
              onRetry={() => retryUpload(upload)}
              onRemove={() => removeUpload(upload.id)}
            />
          ),
      )}
      {openPhoto && (
        <PhotoSheet
          photo={openPhoto}
          onClose={() => setOpenPhotoId(null)}
          onRemove={() => removeUpload(openPhoto.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
});
