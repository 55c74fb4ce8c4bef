import { type AudioStatus, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { AudioPlayer, PlaybackStatus } from '@/types/media';

const STATUS_INTERVAL_MS = 100;
const KEEP_AWAKE_TAG = 'audioPlayer';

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

    function play(): void {
      player.play();
      // Playback pauses when the screen locks.
      void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    }
    function pause(): void {
      player.pause();
      void deactivateKeepAwake(KEEP_AWAKE_TAG);
    }

    play();
    return {
      pause,
      resume: play,
      seekTo: (positionSec) => player.seekTo(positionSec),
      release() {
        subscription.remove();
        pause();
        player.remove();
        player.release();
      },
    };
  },
};
