import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ILLUSTRATION_IMAGES } from '../../assets/illustrations/images';

export type IllustrationName = keyof typeof ILLUSTRATION_IMAGES;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactNode {
  return (
    <View aria-hidden>
      <Image source={ILLUSTRATION_IMAGES[name]} style={{ width: size, height: size }} />
    </View>
  );
}
