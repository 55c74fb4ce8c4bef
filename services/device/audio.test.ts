import { AudioModule } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { audioPlayer } from './audioPlayer';
import { audioRecorder } from './audioRecorder';

const mockRecorder = {
  prepare: jest.fn(),
  stop: jest.fn(),
  record: jest.fn(),
  getStatus: jest.fn(),
  options: {},
};
const mockPlayerListeners: ((status: object) => void)[] = [];

jest.mock('expo-keep-awake');
jest.mock('expo-audio/build/AudioModule', () => {
  class AudioRecorder {
    uri = 'file:///mock/cache/Audio/recording.m4a';
    record = mockRecorder.record;
    getStatus = mockRecorder.getStatus;
    stop = mockRecorder.stop;
    release = jest.fn();
    constructor(options: object) {
      mockRecorder.options = options;
    }
    prepareToRecordAsync() {
      return mockRecorder.prepare();
    }
  }
  class AudioPlayer {
    play = jest.fn();
    addListener(_event: string, listener: (status: object) => void) {
      mockPlayerListeners.push(listener);
    }
  }
  return {
    __esModule: true,
    default: { AudioRecorder, AudioPlayer, setAudioModeAsync: jest.fn() },
  };
});

function reportDuration(durationMillis: number) {
  mockRecorder.getStatus.mockReturnValue({ durationMillis, canRecord: true, metering: -30 });
  jest.advanceTimersByTime(100);
}

const startRecording = (onStatus = jest.fn()) =>
  audioRecorder.startRecording({ maxDurationSec: 120, onStatus });

function enterBackground() {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('background');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('records mono AAC up to the maximum duration', async () => {
  await startRecording();
  expect(mockRecorder.options).toMatchObject({
    extension: '.m4a',
    numberOfChannels: 1,
    outputFormat: expect.stringMatching(/^(aac |mpeg4)$/),
  });
  expect(mockRecorder.record).toHaveBeenCalledWith({ forDuration: 120 });
});

test('reports the duration and the input level', async () => {
  const onStatus = jest.fn();
  await startRecording(onStatus);
  reportDuration(30_000);
  expect(onStatus).toHaveBeenCalledWith({ durationSec: 30, level: 0.5, hasEnded: false });
});

test('keeps the duration after the native recorder stops at the maximum', async () => {
  const recording = await startRecording();
  reportDuration(119_950);
  reportDuration(0);
  expect(await recording.stop()).toMatchObject({ mime: 'audio/mp4', durationSec: 120 });
});

test('ends capture when the app enters the background', async () => {
  const onStatus = jest.fn();
  await startRecording(onStatus);
  reportDuration(30_000);
  enterBackground();
  expect(mockRecorder.stop).toHaveBeenCalled();
  expect(onStatus).toHaveBeenLastCalledWith({ durationSec: 30, level: 0, hasEnded: true });
});

test('keeps the audio that was captured before the background', async () => {
  const recording = await startRecording();
  reportDuration(30_000);
  enterBackground();
  expect(await recording.stop()).toMatchObject({ durationSec: 30 });
  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
});

test('keeps the screen on until capture ends', async () => {
  await startRecording();
  reportDuration(119_000);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  reportDuration(120_000);
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

test('reports the end of playback', async () => {
  const onStatus = jest.fn();
  await audioPlayer.startPlayback('http://localhost/audio', onStatus);
  mockPlayerListeners.at(-1)?.({ didJustFinish: true, isLoaded: true, currentTime: 30 });
  expect(onStatus).toHaveBeenCalledWith({ state: 'finished', positionSec: 30 });
});

test('stopping a recording restores playback in silent mode', async () => {
  const recording = await startRecording();
  reportDuration(1000);
  await recording.stop();
  const mode = jest.mocked(AudioModule.setAudioModeAsync).mock.lastCall?.[0];
  expect(mode?.allowsRecording).toBeFalsy();
  expect(mode?.playsInSilentMode).toBe(true);
});
