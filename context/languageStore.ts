import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/types/i18n';

export type LanguagePreference = Language | 'device';

/** A setting of the phone, not of the account, so it is unencrypted and survives sign-out. */
export const useLanguageStore = create<{ preference: LanguagePreference }>()(
  persist((): { preference: LanguagePreference } => ({ preference: 'device' }), {
    name: 'language',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
