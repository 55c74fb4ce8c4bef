import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/types/device';

/** Android limits it to 6 MB in total and about 2 MB a value. */
export const keyValueStorage: KeyValueStorage = AsyncStorage;
