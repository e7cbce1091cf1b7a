import type { Photo } from '@takeout/domain/listing/photo';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

export interface PhotoPagerHandle {
  showPage: (index: number) => void;
}

interface PhotoPagerProps {
  photos: Photo[];
  pageIndex: number;
  onPageChange: (index: number) => void;
  renderPhoto: (photo: Photo, index: number) => ReactNode;
  ref?: Ref<PhotoPagerHandle>;
}

/** Renders only the current page and its neighbours, so that a weak signal loads the first photo first. */
export function PhotoPager({
  photos,
  pageIndex,
  onPageChange,
  renderPhoto,
  ref,
}: PhotoPagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => ({
    showPage: (index) => scrollRef.current?.scrollTo({ x: index * width }),
  }));

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / width);
    if (photos[index]) onPageChange(index);
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="photo-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={() =>
        scrollRef.current?.scrollTo({ x: pageIndex * width, animated: false })
      }
    >
      {photos.map((photo, index) => (
        <View key={photo.id} style={{ width, flexGrow: 1 }}>
          {Math.abs(index - pageIndex) <= 1 && renderPhoto(photo, index)}
        </View>
      ))}
    </ScrollView>
  );
}
