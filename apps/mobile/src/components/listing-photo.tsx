import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useServices } from '../services/services-context';

const FADE_IN_MS = 150;

interface ListingPhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** A path on the API's origin. */
  path: string;
  blurhash: string;
}

export function ListingPhoto({
  path,
  blurhash,
  contentFit = 'cover',
  style,
}: ListingPhotoProps): ReactNode {
  const { apiUrl } = useServices();
  return (
    <Image
      source={{ uri: `${apiUrl}${path}` }}
      placeholder={{ blurhash }}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={path}
      transition={FADE_IN_MS}
      style={style}
    />
  );
}
