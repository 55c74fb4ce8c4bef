import type { AudioPlayer, PlaybackStatus } from '@/types/media';

export const audioPlayer: AudioPlayer = {
  async startPlayback(uri, onStatus) {
    const audio = new Audio(uri);
    let isReleased = false;
    function reportState(state: PlaybackStatus['state']): void {
      if (!isReleased) onStatus({ state, positionSec: audio.currentTime });
    }
    // `play` also rejects when a pause interrupts it, which is not a failure.
    const resume = (): void => void audio.play().catch(() => audio.error && reportState('failed'));
    audio.onplaying = () => reportState('playing');
    audio.ontimeupdate = () => audio.paused || reportState('playing');
    audio.onpause = () => audio.ended || reportState('paused');
    audio.onended = () => reportState('finished');
    resume();
    return {
      resume,
      pause: () => audio.pause(),
      async seekTo(positionSec) {
        audio.currentTime = positionSec;
      },
      release() {
        isReleased = true;
        audio.pause();
      },
    };
  },
};
