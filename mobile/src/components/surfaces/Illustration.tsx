import { Image, type ImageProps } from 'expo-image';

import type { IllustrationSource } from '../../theme/illustrations';
import { useTheme } from '../../theme/useTheme';

interface IllustrationProps extends Pick<ImageProps, 'style' | 'contentFit' | 'contentPosition'> {
  source: IllustrationSource;
  /** Sets the height too; without it, `style` must give the size. */
  width?: number;
}

export function Illustration({ source, width, style, ...imageProps }: IllustrationProps) {
  const { isDark } = useTheme();
  return (
    <Image
      accessible={false}
      alt=""
      source={isDark ? source.dark : source.light}
      contentFit="contain"
      style={[width !== undefined && { width, height: width / source.aspectRatio }, style]}
      {...imageProps}
    />
  );
}
