import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlayerProps } from '@/types/device';

export function VideoPlayer({ uri, accessibilityLabel, onError }: VideoPlayerProps): ReactElement {
  // Videos are public content, so they may be cached unencrypted for offline playback.
  const player = useVideoPlayer({ uri, useCaching: true });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError?.();
  });
  return (
    <VideoView
      accessibilityLabel={accessibilityLabel}
      contentFit="contain"
      nativeControls
      player={player}
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
});
