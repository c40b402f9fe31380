import type { Schema } from '@kiem/common/api';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { usePreferences } from '../../../hooks/device/usePreferences';
import type { Size } from './galleryGeometry';
import { GalleryPage } from './GalleryPage';
import { useGalleryGestures } from './useGalleryGestures';

interface GalleryPagerProps {
  images: Schema<'ClientScanImage'>[];
  currentImage: Schema<'ClientScanImage'>;
  onIndexChange: (index: number) => void;
}

/**
 * Positions pages with transforms, which right-to-left layout does not mirror, instead of a
 * ScrollView, whose offsets it mirrors differently on iOS and Android. Only the current page and
 * its neighbours are mounted.
 */
export function GalleryPager({ images, currentImage, onIndexChange }: GalleryPagerProps) {
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>({ width, height });
  const direction = usePreferences().isRightToLeft ? -1 : 1;
  const index = images.indexOf(currentImage);
  const { gesture, transform } = useGalleryGestures({
    index,
    pageCount: images.length,
    imageSize: currentImage,
    viewport,
    direction,
    onIndexChange,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
        {images.map(
          (image, pageIndex) =>
            Math.abs(pageIndex - index) <= 1 && (
              <GalleryPage
                key={image.id}
                image={image}
                pageIndex={pageIndex}
                pageCount={images.length}
                isCurrent={pageIndex === index}
                pageStride={direction * viewport.width}
                transform={transform}
              />
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
