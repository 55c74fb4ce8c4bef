import * as Audio from 'expo-audio';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import type { AudioRecorder } from '@/types/media';

import { deleteIfExists } from './fileSystem';
import { createPermissionRequester } from './permissions';

const STATUS_INTERVAL_MS = 100;
const SILENCE_DB = -60;
const KEEP_AWAKE_TAG = 'audioRecorder';

/** Mono AAC in an m4a container; two minutes occupy about 1 MB. */
const RECORDING_OPTIONS: Audio.RecordingOptions = {
  ...Audio.RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

async function createRecorder(): Promise<Audio.AudioRecorder> {
  await Audio.setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  // The native constructor reads the platform's options from the top level.
  const recorder = new Audio.AudioModule.AudioRecorder({
    ...RECORDING_OPTIONS,
    ...(Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android),
  });
  await recorder.prepareToRecordAsync();
  return recorder;
}

async function stopRecorder(recorder: Audio.AudioRecorder): Promise<File> {
  const { uri } = recorder;
  try {
    // Android has already stopped and reset a recorder that reached its maximum duration.
    if (recorder.getStatus().canRecord) await recorder.stop();
  } finally {
    recorder.release();
    // While recording is allowed, iOS plays audio through the earpiece.
    await Audio.setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }
  if (!uri) throw new Error('AudioRecorder.uri is empty after recording');
  return new File(uri);
}

export const audioRecorder: AudioRecorder = {
  ...createPermissionRequester(
    Audio.getRecordingPermissionsAsync,
    Audio.requestRecordingPermissionsAsync,
  ),
  async startRecording({ maxDurationSec, onStatus }) {
    const recorder = await createRecorder();
    let durationSec = 0;
    let recordedFile: Promise<File> | undefined;
    recorder.record({ forDuration: maxDurationSec });
    // The screen timeout is usually shorter than `maxDurationSec`, and a locked screen ends capture.
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);

    const timer = setInterval(() => {
      const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
      // The native duration returns to zero when capture ends at the maximum.
      const hasReachedMaximum = durationMillis === 0 && durationSec > maxDurationSec - 1;
      durationSec = hasReachedMaximum
        ? maxDurationSec
        : Math.min(maxDurationSec, Math.max(durationSec, durationMillis / 1000));
      if (durationSec === maxDurationSec) return endCaptureAndReport();
      const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DB));
      onStatus({ durationSec, level, hasEnded: false });
    }, STATUS_INTERVAL_MS);

    // The module would reopen the microphone on foreground, without `forDuration` on iOS.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') endCaptureAndReport();
    });

    function endCapture(): Promise<File> {
      clearInterval(timer);
      subscription.remove();
      void deactivateKeepAwake(KEEP_AWAKE_TAG);
      return (recordedFile ??= stopRecorder(recorder));
    }

    function endCaptureAndReport(): void {
      // `stop` or `cancel` awaits the same promise, and rejects with its error.
      endCapture().catch(() => undefined);
      onStatus({ durationSec, level: 0, hasEnded: true });
    }

    return {
      async stop() {
        const { uri, size } = await endCapture();
        return { uri, name: 'voice.m4a', mime: 'audio/mp4', sizeBytes: size, durationSec };
      },
      cancel: async () => deleteIfExists(await endCapture()),
    };
  },
};
