import type { Photo } from '@takeout/domain/listing/photo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListingPhoto } from '../../../components/listing-photo';
import { SaveButton } from '../../../components/operator/save-button';
import { SaveError } from '../../../components/operator/save-error';
import { useServices } from '../../../services/services-context';
import { Sheet } from '../../../ui/sheet';
import { RADII } from '../../../ui/theme/tokens';
import { useEditedListing } from '../edited-listing';
import { useSaveListing } from '../use-save-listing';

interface PhotoSheetProps {
  photo: Photo;
  onClose: () => void;
  /** Called when the operator has confirmed the removal. */
  onRemove: () => void;
}

export function PhotoSheet({ photo, onClose, onRemove }: PhotoSheetProps): ReactNode {
  const { t } = useTranslation(['listing-editor', 'common']);
  const { alerts } = useServices();
  const listing = useEditedListing();
  const { save, isSaving, error } = useSaveListing();
  const isCover = listing.photos[0]?.id === photo.id;

  function makeCover(): void {
    const photoIds = [...new Set([photo.id, ...listing.photos.map(({ id }) => id)])];
    save((apiClient) => apiClient.reorderPhotos(listing.id, photoIds), onClose);
  }

  async function removePhoto(): Promise<void> {
    const isConfirmed = await alerts.confirm({
      title: t('photos.removeTitle'),
      confirmLabel: t('common:remove'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onRemove();
    save((apiClient) => apiClient.deletePhoto(listing.id, photo.id), onClose);
  }

  return (
    <Sheet
      isOpen
      title={t(isCover ? 'photos.coverPhoto' : 'photos.photo')}
      onClose={onClose}
      footer={
        <>
          <SaveError error={error} />
          {!isCover && (
            <SaveButton
              icon="star"
              label={t('photos.makeCover')}
              isBusy={isSaving}
              onPress={makeCover}
            />
          )}
          <SaveButton
            variant="dangerText"
            icon="delete"
            label={t('photos.remove')}
            isDisabled={isSaving}
            onPress={removePhoto}
          />
        </>
      }
    >
      <ListingPhoto path={photo.url} blurhash={photo.blurhash} style={styles.photo} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: RADII.card },
});
