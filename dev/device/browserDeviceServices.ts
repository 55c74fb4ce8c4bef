import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { cipher } from '@/services/device/cipher';
import type { DeviceServices, NetworkMonitor } from '@/types/device';
import type { NotificationScheduler } from '@/types/localNotifications';

import { audioPlayer } from './browserAudioPlayer';
import { chooseFiles, fileSystem, fileViewer, uploader } from './browserFiles';
import { DateTimePicker, MapPreview, VideoPlayer } from './browserViews';
import {
  DEVICE_STATE_KEY,
  type DeviceStateStore,
  INITIAL_DEVICE_STATE,
  NOTIFICATION_RESPONSE_EVENT,
} from './deviceState';
import { simulateRecorder } from './simulatedRecorder';
import { simulatePermission, simulateServices } from './simulatedServices';

const stateStore: DeviceStateStore = {
  getState: () => ({
    ...INITIAL_DEVICE_STATE,
    ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}'),
  }),
  setState: (changes) =>
    localStorage.setItem(
      DEVICE_STATE_KEY,
      JSON.stringify({ ...stateStore.getState(), ...changes }),
    ),
};

const network: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    const notify = (): void => listener(navigator.onLine);
    window.addEventListener('online', notify, { signal: controller.signal });
    window.addEventListener('offline', notify, { signal: controller.signal });
    notify();
    return () => controller.abort();
  },
};

const subscribeToResponses: NotificationScheduler['subscribeToResponses'] = (listener) => {
  function handleEvent(event: Event): void {
    if (event instanceof CustomEvent) listener(event.detail);
  }
  window.addEventListener(NOTIFICATION_RESPONSE_EVENT, handleEvent);
  return () => window.removeEventListener(NOTIFICATION_RESPONSE_EVENT, handleEvent);
};

export const browserDeviceServices: DeviceServices = {
  ...simulateServices(stateStore, randomUUID, subscribeToResponses),
  secureStore: {
    getItem: (key) => AsyncStorage.getItem(`secureStore/${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`secureStore/${key}`, value),
    removeItem: (key) => AsyncStorage.removeItem(`secureStore/${key}`),
  },
  keyValueStorage: AsyncStorage,
  cipher,
  createUuid: randomUUID,
  network,
  fileSystem,
  mediaPicker: {
    requestCameraPermission: simulatePermission(stateStore, 'camera').requestPermission,
    takePhoto: () => chooseFiles('image/*', false),
    pickPhotos: (selectionLimit) => chooseFiles('image/*', selectionLimit > 1),
    pickPdfs: ({ allowsMultiple }) => chooseFiles('application/pdf', allowsMultiple),
  },
  uploader,
  fileViewer,
  audioRecorder: simulateRecorder(stateStore, fileSystem),
  audioPlayer,
  MapPreview,
  DateTimePicker,
  VideoPlayer,
};
