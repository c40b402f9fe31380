import type { Schema } from '@kiem/common/api';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/surfaces/Icon';
import { useMediaFile } from '../../../hooks/care/useMediaFile';
import { createThemedStyles } from '../../../theme/createThemedStyles';

export function Thumbnail({ image }: { image: Schema<'ClientScanImage'> }) {
  const styles = useStyles();
  const { status, uri } = useMediaFile(image.thumbnailKey, 'image');
  return (
    <View style={styles.frame}>
      {uri === null ? (
        <Icon
          name={status === 'offline' ? 'cloud-offline-outline' : 'image-outline'}
          color="inputBorder"
        />
      ) : (
        // The disk cache would keep a copy after the image is unshared.
        <Image
          source={{ uri }}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.neutralContainer,
  },
}));
