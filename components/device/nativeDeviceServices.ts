import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { audioPlayer } from '@/services/device/audioPlayer';
import { audioRecorder } from '@/services/device/audioRecorder';
import { calendar } from '@/services/device/calendar';
import { cipher } from '@/services/device/cipher';
import { exactAlarms } from '@/services/device/exactAlarms';
import { fileSystem } from '@/services/device/fileSystem';
import { fileViewer } from '@/services/device/fileViewer';
import { keyValueStorage } from '@/services/device/keyValueStorage';
import { links } from '@/services/device/links';
import { location } from '@/services/device/location';
import { mediaPicker } from '@/services/device/mediaPicker';
import { network } from '@/services/device/network';
import { notificationScheduler } from '@/services/device/notificationScheduler';
import { secureStore } from '@/services/device/secureStore';
import { uploader } from '@/services/device/uploader';
import type { DeviceServices } from '@/types/device';

import { DateTimePicker } from './DateTimePicker';
import { MapPreview } from './MapPreview';
import { VideoPlayer } from './VideoPlayer';

export const nativeDeviceServices: DeviceServices = {
  secureStore,
  keyValueStorage,
  cipher,
  createUuid: randomUUID,
  network,
  fileSystem,
  mediaPicker,
  uploader,
  fileViewer,
  location,
  calendar,
  links,
  notificationScheduler,
  exactAlarms,
  audioRecorder,
  audioPlayer,
  // Mounting a Google map without a key crashes the app.
  MapPreview: Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] ? MapPreview : null,
  DateTimePicker,
  VideoPlayer,
};
