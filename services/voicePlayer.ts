import type { AudioPlayback, AudioPlayer, PlaybackStatus } from '@/types/media';

export interface PlaybackSource {
  uri: string;
  /** Deletes a decrypted temporary file. */
  dispose?: () => Promise<void>;
}

interface PlaybackSession {
  source?: PlaybackSource;
  playback?: AudioPlayback;
}

let activePlayer: VoicePlayer | undefined;

export function stopVoicePlayback(): void {
  activePlayer?.stop();
}

function releaseSession({ source, playback }: PlaybackSession): void {
  playback?.release();
  void source?.dispose?.();
}

/** Plays one voice message. Starting it stops any other. */
export class VoicePlayer {
  private session?: PlaybackSession;

  constructor(
    private readonly audioPlayer: AudioPlayer,
    private readonly onStatus: (status: PlaybackStatus | undefined) => void,
  ) {}

  async play(loadSource: () => Promise<PlaybackSource>, onError: (error: unknown) => void) {
    stopVoicePlayback();
    activePlayer = this;
    const session: PlaybackSession = {};
    this.session = session;
    this.onStatus({ state: 'loading', positionSec: 0 });

    const handleStatus = (status: PlaybackStatus, error?: unknown) => {
      if (this.session !== session) return;
      if (status.state === 'failed') onError(error);
      if (status.state === 'failed' || status.state === 'finished') this.stop();
      else this.onStatus(status);
    };
    try {
      session.source = await loadSource();
      if (this.session === session) {
        session.playback = await this.audioPlayer.startPlayback(session.source.uri, handleStatus);
      }
    } catch (error) {
      handleStatus({ state: 'failed', positionSec: 0 }, error);
    }
    // `stop` was called while loading, before there was anything to release.
    if (this.session !== session) releaseSession(session);
  }

  pause(): void {
    this.session?.playback?.pause();
  }

  resume(): void {
    this.session?.playback?.resume();
  }

  seekTo(positionSec: number): void {
    void this.session?.playback?.seekTo(positionSec);
  }

  stop(): void {
    if (this.session?.playback) releaseSession(this.session);
    this.session = undefined;
    this.onStatus(undefined);
  }
}
