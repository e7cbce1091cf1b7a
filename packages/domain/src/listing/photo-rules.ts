import { ApiError, createInvalidInputError } from '../api/api-error';
import { MAX_PHOTO_COUNT, type Photo } from './photo';

/** Replacing a photo is always possible, so that a retried upload of the sixth succeeds. */
export function assertPhotoCapacity(photos: Photo[], photoId: string): void {
  if (photos.filter(({ id }) => id !== photoId).length >= MAX_PHOTO_COUNT) {
    throw new ApiError('limit_reached', `A listing holds at most ${MAX_PHOTO_COUNT} photos`, {
      fields: { photos: 'too_many' },
    });
  }
}

/** A replaced photo keeps its index, and a new photo goes last. */
export function upsertPhoto(photos: Photo[], photo: Photo): Photo[] {
  assertPhotoCapacity(photos, photo.id);
  return photos.some(({ id }) => id === photo.id)
    ? photos.map((other) => (other.id === photo.id ? photo : other))
    : [...photos, photo];
}

/** `photoIds` must list each of `photos` once. */
export function reorderPhotos(photos: Photo[], photoIds: string[]): Photo[] {
  if (photoIds.length !== photos.length || !photos.every(({ id }) => photoIds.includes(id))) {
    throw createInvalidInputError({ photoIds: 'invalid' });
  }
  return [...photos].sort((left, right) => photoIds.indexOf(left.id) - photoIds.indexOf(right.id));
}
