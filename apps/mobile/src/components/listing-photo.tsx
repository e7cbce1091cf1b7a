import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { useServices } from '../services/services-context';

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
      style={style}
    />
  );
}
