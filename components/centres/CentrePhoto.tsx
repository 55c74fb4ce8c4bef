import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { durations } from '@/constants/motion';
import { resolveApiUrl } from '@/services/api/client';

/** Covers its parent. What the parent draws shows until the photo loads, and if it fails. */
export function CentrePhoto({ url, label = '' }: { url: string; label?: string }) {
  return (
    <Image
      source={{ uri: resolveApiUrl(url) }}
      recyclingKey={url}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit="cover"
      transition={durations.transition}
      style={StyleSheet.absoluteFill}
    />
  );
}
