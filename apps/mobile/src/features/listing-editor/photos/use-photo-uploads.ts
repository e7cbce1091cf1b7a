import { ApiError } from '@takeout/domain/api/api-error';
import { PHOTO_BYTE_LIMIT } from '@takeout/domain/listing/photo';
import { atom, useAtom } from 'jotai';
import { useTranslation } from 'react-i18next';
import type { PickedImage } from '../../../services/image-picker';
import { useServices } from '../../../services/services-context';
import { useListingMutation } from '../../../state/operator/use-listing-mutation';
import { useEditedListing } from '../edited-listing';

export interface PhotoUpload {
  /** The id of the photo. A retry reuses it, and so cannot add the photo twice. */
  id: string;
  listingId: string;
  image: PickedImage;
  status: 'waiting' | 'uploading' | 'failed';
  error?: unknown;
}

/** Outside the screen, so that uploads continue and their failures remain after it has closed. */
const uploadsAtom = atom<PhotoUpload[]>([]);

interface PhotoUploads {
  uploads: PhotoUpload[];
  uploadImages: (images: PickedImage[]) => Promise<void>;
  retryUpload: (upload: PhotoUpload) => Promise<void>;
  removeUpload: (uploadId: string) => void;
}

export function usePhotoUploads(): PhotoUploads {
  const { t } = useTranslation('listing-editor');
  const { createId, toast } = useServices();
  const { id: listingId, photos } = useEditedListing();
  const [allUploads, setUploads] = useAtom(uploadsAtom);
  const { mutateAsync } = useListingMutation(async (apiClient, { id, image }: PhotoUpload) => {
    if (image.byteCount >= PHOTO_BYTE_LIMIT) {
      const message = `byteCount must be below ${PHOTO_BYTE_LIMIT}, received ${image.byteCount}`;
      throw new ApiError('payload_too_large', message);
    }
    const bytes = await image.readBytes();
    return apiClient.uploadPhoto(listingId, id, { bytes, contentType: image.contentType });
  });

  function replaceUpload(upload: PhotoUpload): void {
    setUploads((uploads) => uploads.map((other) => (other.id === upload.id ? upload : other)));
  }

  function removeUpload(uploadId: string): void {
    setUploads((uploads) => uploads.filter(({ id }) => id !== uploadId));
  }

  async function sendUpload(upload: PhotoUpload): Promise<void> {
    replaceUpload({ ...upload, status: 'uploading' });
    try {
      await mutateAsync(upload);
      removeUpload(upload.id);
    } catch (error) {
      replaceUpload({ ...upload, status: 'failed', error });
      toast.show(t('photos.uploadFailed'), 'error');
    }
  }

  return {
    // An upload whose response was lost is among `photos` after the refetch.
    uploads: allUploads.filter(
      (upload) => upload.listingId === listingId && !photos.some(({ id }) => id === upload.id),
    ),
    async uploadImages(images) {
      const newUploads = images.map((image): PhotoUpload => ({
        id: createId(),
        listingId,
        image,
        status: 'waiting',
      }));
      setUploads((uploads) => [...uploads, ...newUploads]);
      // One at a time, which keeps the chosen order and leaves a weak connection to one photo.
      for (const upload of newUploads) await sendUpload(upload);
    },
    retryUpload: sendUpload,
    removeUpload,
  };
}
