import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { durations } from '@/constants/motion';

interface AttachmentImageProps extends Pick<ImageProps, 'contentFit' | 'onError'> {
  /** Identifies the image in the cache, because `uri` changes with every signed link. */
  cacheKey: string;
  uri: string;
  fileName: string;
}

/** Fills its parent. Health images are cached in memory only, never on disk. */
export function AttachmentImage({ cacheKey, uri, fileName, ...props }: AttachmentImageProps) {
  return (
    <Image
      source={{ uri, cacheKey }}
      recyclingKey={cacheKey}
      cachePolicy="memory"
      transition={durations.press}
      accessibilityLabel={fileName}
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}
