import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/types/device';

export const keyValueStorage: KeyValueStorage = AsyncStorage;
