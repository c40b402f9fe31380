import type { Schema } from '@kiem/common/api';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button } from '../../../components/controls/Button';
import { useMediaFile } from '../../../hooks/care/useMediaFile';
import { useTheme } from '../../../theme/useTheme';
import { useMediaFailureText } from '../shared/useMediaFailureText';
import { GalleryMessage } from './GalleryMessage';
import type { GalleryTransform } from './useGalleryGestures';

interface GalleryPageProps {
  image: Schema<'ClientScanImage'>;
  pageIndex: number;
  pageCount: number;
  isCurrent: boolean;
  /** The distance to the next page; negative in right-to-left layout. */
  pageStride: number;
  transform: GalleryTransform;
}

export function GalleryPage({
  image,
  pageIndex,
  pageCount,
  isCurrent,
  pageStride,
  transform,
}: GalleryPageProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { status, uri, retry } = useMediaFile(image.storageKey, 'image');
  const failure = useMediaFailureText(status === 'offline');
  const { position, scale, offsetX, offsetY } = transform;

  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * pageStride }],
  }));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isCurrent ? offsetX.get() : 0 },
      { translateY: isCurrent ? offsetY.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, pageStyle]}>
      {status === 'loading' && (
        <ActivityIndicator
          accessibilityLabel={t('common.loading')}
          size="large"
          color={colors.text}
        />
      )}
      {uri !== null && (
        <Animated.View
          accessible
          role="img"
          accessibilityLabel={t('care.scans.photoLabel', {
            position: pageIndex + 1,
            total: pageCount,
          })}
          style={[styles.photo, zoomStyle]}
        >
          <Image
            source={{ uri }}
            cachePolicy="none"
            contentFit="contain"
            // Zooming needs every pixel; the neighbours are decoded at screen size.
            allowDownscaling={!isCurrent}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      )}
      {isCurrent && (status === 'offline' || status === 'error') && (
        <GalleryMessage
          icon={status === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
          {...failure}
        >
          <Button variant="outlined" label={t('common.retry')} onPress={retry} />
        </GalleryMessage>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { ...StyleSheet.absoluteFill, justifyContent: 'center', overflow: 'hidden' },
  photo: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
