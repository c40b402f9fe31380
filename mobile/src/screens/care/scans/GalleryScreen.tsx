import type { Schema } from '@kiem/common/api';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { useActiveDossier } from '../../../hooks/care/useActiveDossier';
import { useIsMediaCached } from '../../../hooks/care/useIsMediaCached';
import { useMediaExport } from '../../../hooks/care/useMediaExport';
import { useScanStudies } from '../../../hooks/care/useScanStudies';
import type { RootScreenProps } from '../../../navigation/routes';
import { PALETTES } from '../../../theme/colors';
import { ThemeVariantContext } from '../../../theme/useTheme';
import { ExportSheet } from '../shared/ExportSheet';
import { useSharedItem } from '../shared/useSharedItem';
import { ViewerHeader } from '../shared/ViewerHeader';
import { GalleryFooter } from './GalleryFooter';
import { GalleryMessage } from './GalleryMessage';
import { GalleryPager } from './GalleryPager';
import { translateScanKind } from './translateScanKind';

export function GalleryScreen({ navigation, route }: RootScreenProps<'Gallery'>) {
  const study = useSharedItem(useScanStudies(), route.params.studyId);
  return study ? <Gallery study={study} onClose={() => navigation.goBack()} /> : null;
}

interface GalleryProps {
  study: Schema<'ClientScanStudy'>;
  onClose: () => void;
}

function Gallery({ study, onClose }: GalleryProps) {
  const { t } = useTranslation();
  const archivedAt = useActiveDossier()?.archivedAt;
  const { shareFile } = useMediaExport();
  // Ids, not indexes: a sync that removes an image must not change which one is shown or shared.
  const [currentImageId, setCurrentImageId] = useState(study.images[0]?.id);
  const [imageIdToShare, setImageIdToShare] = useState<string | null>(null);
  const { images } = study;
  const index = Math.max(
    images.findIndex(({ id }) => id === currentImageId),
    0,
  );
  const image = images[index];
  const isImageCached = useIsMediaCached(image?.storageKey ?? '');
  const title = translateScanKind(t, study.kind);
  const counter = image
    ? t('care.scans.counter', { position: index + 1, total: images.length })
    : '';
  const showImage = (imageIndex: number) => setCurrentImageId(images[imageIndex]?.id);
  useAnnouncement(counter);

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <ThemeVariantContext value="viewer">
        <ViewerHeader
          title={title}
          subtitle={counter}
          onClose={onClose}
          action={
            image && (
              <IconButton
                variant="plain"
                icon="share-outline"
                accessibilityLabel={t('care.scans.share')}
                isDisabled={!isImageCached}
                onPress={() => setImageIdToShare(image.id)}
              />
            )
          }
        />
        {image ? (
          <GalleryPager images={images} currentImage={image} onIndexChange={showImage} />
        ) : (
          <GalleryMessage
            icon="images-outline"
            title={archivedAt ? t('care.scans.photoCount', { count: 0 }) : t('care.scans.noPhotos')}
            message={archivedAt ? undefined : t('care.scans.emptyMessage')}
          />
        )}
        <GalleryFooter study={study} index={index} onIndexChange={showImage} />
      </ThemeVariantContext>
      {image?.id === imageIdToShare && (
        <ExportSheet
          title={t('care.scans.shareTitle')}
          confirmLabel={t('care.scans.shareConfirm')}
          onExport={() =>
            shareFile({
              key: image.storageKey,
              kind: 'image',
              name: `${title} ${study.date} (${index + 1})`,
            })
          }
          onClose={() => setImageIdToShare(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PALETTES.viewer.dark.background },
});
