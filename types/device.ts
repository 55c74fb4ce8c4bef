import type { ComponentType } from 'react';

import type { ExactAlarms, NotificationScheduler } from './localNotifications';
import type { AudioPlayer, AudioRecorder, LocalFile, MediaPicker } from './media';
import type { PermissionRequester } from './permissions';

/** Matches the storage parameter of zustand's `createJSONStorage` and of TanStack's persister. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface KeyValueStorage extends KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
}

/** AES-256-GCM. Keys and ciphertexts (nonce, data and tag) are base64. */
export interface Cipher {
  generateKey(): Promise<string>;
  encrypt(key: string, plaintext: Uint8Array): Promise<string>;
  decrypt(key: string, ciphertext: string): Promise<Uint8Array>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on every change. Returns the unsubscriber. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** A `path` is relative to the app's persistent directory; a `uri` names a temporary file. */
export interface FileSystem {
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  listDirectory(path: string): Promise<string[]>;
  deleteDirectory(path: string): Promise<void>;
  readTemporaryFile(uri: string): Promise<Uint8Array>;
  /** Returns the new file's URI. */
  writeTemporaryFile(bytes: Uint8Array, mime: string): Promise<string>;
  deleteTemporaryFile(uri: string): Promise<void>;
  clearTemporaryFiles(): Promise<void>;
}

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the multipart fields `file` and `fileName`. */
  file: LocalFile;
  /** Additional multipart fields. */
  fields?: Record<string, string>;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

export interface Uploader {
  /** Resolves for every HTTP status. Rejects on a network error, an abort or inactivity. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
}

export interface RemoteFile {
  url: string;
  headers?: Record<string, string>;
  name: string;
  mime: string;
}

export interface FileViewer {
  /** Downloads the file and opens the system's share sheet. Rejects on a status other than 2xx. */
  openRemoteFile(file: RemoteFile): Promise<void>;
}

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationProvider extends PermissionRequester {
  /** Rounded to about 1 km. Null without permission or a position fix; never prompts. */
  getCoordinates(): Promise<Coordinates | null>;
  /** For a centre's own map pin. Null unless the position is accurate to 100 m; never prompts. */
  getPreciseCoordinates(): Promise<Coordinates | null>;
}

export interface CalendarEvent {
  title: string;
  location: string;
  startsAt: Date;
  endsAt: Date;
}

export interface DeviceCalendar extends PermissionRequester {
  /** Adds an alarm one hour before the start, and returns the event id. */
  createEvent(event: CalendarEvent): Promise<string>;
  hasEvent(eventId: string): Promise<boolean>;
  /** Does nothing if the user has deleted the event. */
  updateEvent(eventId: string, event: CalendarEvent): Promise<void>;
  /** Does nothing if the user has deleted the event. */
  deleteEvent(eventId: string): Promise<void>;
}

export interface ExternalLinks {
  openDirections(destination: Coordinates): Promise<void>;
  openDialler(phoneNumber: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

/** Fills its parent, and ignores touches. */
export interface MapPreviewProps extends Coordinates {
  accessibilityLabel: string;
}

/** A modal that is open while it is mounted. Dates are `yyyy-MM-dd` and times are `HH:mm`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

/** Fills its parent, and shows the platform's playback controls. */
export interface VideoPlayerProps {
  uri: string;
  accessibilityLabel: string;
  onError?: () => void;
}

/** The native capabilities that an entry point hands to `AppRoot`. */
export interface DeviceServices {
  secureStore: KeyValueStore;
  /** Plaintext. Features use the encrypted storage, which is built on it. */
  keyValueStorage: KeyValueStorage;
  cipher: Cipher;
  createUuid(): string;
  network: NetworkMonitor;
  fileSystem: FileSystem;
  mediaPicker: MediaPicker;
  uploader: Uploader;
  fileViewer: FileViewer;
  location: LocationProvider;
  calendar: DeviceCalendar;
  links: ExternalLinks;
  notificationScheduler: NotificationScheduler;
  exactAlarms: ExactAlarms;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  /** Null in a build that has no Google Maps key. */
  MapPreview: ComponentType<MapPreviewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
