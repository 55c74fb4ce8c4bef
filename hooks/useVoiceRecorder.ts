import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_VOICE_DURATION_SEC } from '@/constants/messages';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { showToast } from '@/context/toast';
import { stopVoicePlayback } from '@/services/voicePlayer';
import type { AudioRecording, LocalFile, RecordingStatus } from '@/types/media';

const MIN_DURATION_SEC = 1;
const LEVEL_COUNT = 28;

export interface RecordingProgress extends Omit<RecordingStatus, 'level'> {
  /** Recent input levels from 0 to 1, oldest first. */
  levels: number[];
}

const INITIAL_PROGRESS = {
  durationSec: 0,
  hasEnded: false,
  levels: Array<number>(LEVEL_COUNT).fill(0),
};

function advanceProgress(progress: RecordingProgress | undefined, status: RecordingStatus) {
  if (!progress || progress.hasEnded) return progress;
  const { level, ...rest } = status;
  return { ...rest, levels: [...progress.levels.slice(1), level] };
}

/** `progress` is defined while a recording is open. Unmounting discards it. */
export function useVoiceRecorder(onRecorded: (file: LocalFile) => void) {
  const { t } = useTranslation('messages');
  const { audioRecorder } = useDeviceServices();
  const [progress, setProgress] = useState<RecordingProgress>();
  const [isDenied, setIsDenied] = useState(false);
  // A promise, so that a recording that is still starting can be cancelled too.
  const recordingRef = useRef<Promise<AudioRecording | undefined>>(undefined);
  useEffect(() => () => void recordingRef.current?.then((recording) => recording?.cancel()), []);

  function showFailure(): undefined {
    showToast(t('voice.recordingFailed'), { tone: 'error' });
  }

  async function openRecording(): Promise<AudioRecording | undefined> {
    const isGranted = (await audioRecorder.requestPermission()) === 'granted';
    setIsDenied(!isGranted);
    if (!isGranted) return undefined;
    stopVoicePlayback();
    const recording = await audioRecorder.startRecording({
      maxDurationSec: MAX_VOICE_DURATION_SEC,
      onStatus: (status) => setProgress((current) => advanceProgress(current, status)),
    });
    setProgress(INITIAL_PROGRESS);
    return recording;
  }

  function takeRecording(): Promise<AudioRecording | undefined> {
    const recording = recordingRef.current;
    recordingRef.current = undefined;
    setProgress(undefined);
    return Promise.resolve(recording);
  }

  async function cancelRecording(): Promise<void> {
    await (await takeRecording())?.cancel().catch(showFailure);
  }

  return {
    progress,
    isDenied,
    cancelRecording,
    async startRecording(): Promise<void> {
      recordingRef.current ??= openRecording().catch(showFailure);
      if ((await recordingRef.current) === undefined) recordingRef.current = undefined;
    },
    async finishRecording(): Promise<void> {
      if ((progress?.durationSec ?? 0) < MIN_DURATION_SEC) {
        showToast(t('voice.tooShort'));
        return cancelRecording();
      }
      await (await takeRecording())?.stop().then(onRecorded, showFailure);
    },
  };
}
