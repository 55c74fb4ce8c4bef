import type { PermissionRequester } from './permissions';

interface FileMetadata {
  name: string;
  mime: string;
  sizeBytes: number;
  durationSec?: number;
}

/** A plaintext temporary file. Its receiver stores it encrypted, or deletes it after use. */
export interface LocalFile extends FileMetadata {
  uri: string;
}

/** A JSON-serialisable reference to an encrypted file on the device. */
export interface StoredFile extends FileMetadata {
  id: string;
}

/** Each picker resolves with an empty array when the user cancels. Photos are JPEG. */
export interface MediaPicker {
  requestCameraPermission: PermissionRequester['requestPermission'];
  takePhoto(): Promise<LocalFile[]>;
  pickPhotos(selectionLimit: number): Promise<LocalFile[]>;
  /** The system's document picker has no count limit, so the caller checks the count. */
  pickPdfs(options: { allowsMultiple: boolean }): Promise<LocalFile[]>;
}

export interface RecordingStatus {
  durationSec: number;
  /** Input level, from 0 to 1. */
  level: number;
  /** True once capture has ended by itself. The audio up to that point is kept. */
  hasEnded: boolean;
}

export interface AudioRecording {
  stop(): Promise<LocalFile>;
  /** Stops recording and deletes the file. */
  cancel(): Promise<void>;
}

export interface AudioRecorder extends PermissionRequester {
  /** Capture ends at `maxDurationSec` or in the background; still call `stop` or `cancel`. */
  startRecording(options: {
    maxDurationSec: number;
    onStatus: (status: RecordingStatus) => void;
  }): Promise<AudioRecording>;
}

export interface PlaybackStatus {
  state: 'loading' | 'playing' | 'paused' | 'finished' | 'failed';
  positionSec: number;
}

export interface AudioPlayback {
  pause(): void;
  resume(): void;
  seekTo(positionSec: number): Promise<void>;
  /** Frees the native player. No other method may be called afterwards. */
  release(): void;
}

export interface AudioPlayer {
  /** `uri` is a signed link or a temporary file. */
  startPlayback(uri: string, onStatus: (status: PlaybackStatus) => void): Promise<AudioPlayback>;
}
