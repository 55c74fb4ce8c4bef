import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlayer, PlaybackStatus } from '@/types/media';

const STATUS_INTERVAL_MS = 100;

function getPlaybackState(status: AudioStatus): PlaybackStatus['state'] {
  if (status.error) return 'failed';
  if (status.didJustFinish) return 'finished';
  if (status.playing) return 'playing';
  return status.isLoaded && !status.isBuffering ? 'paused' : 'loading';
}

export const audioPlayer: AudioPlayer = {
  async startPlayback(uri, onStatus) {
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus({ state: getPlaybackState(status), positionSec: status.currentTime }),
    );
    player.play();
    return {
      pause: () => player.pause(),
      resume: () => player.play(),
      seekTo: (positionSec) => player.seekTo(positionSec),
      release() {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
