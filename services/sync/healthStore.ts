import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStore } from '@/types/device';
import type { HealthData } from '@/types/health';

import { EMPTY_HEALTH_DATA } from './healthData';

const STORAGE_KEY = 'health';
const FORMAT_VERSION = 1;

export interface HealthState {
  data: HealthData;
  loadStatus: 'loading' | 'loaded' | 'failed';
  /** True while `data` holds changes that could not be written to the device. */
  hasWriteFailed: boolean;
  /** Reads the device once. After a failure, the next call tries again. */
  load(): Promise<void>;
  /** Waits for `load`, so that an early edit never overwrites stored records. */
  update(change: (data: HealthData) => HealthData): Promise<void>;
}

export type HealthStore = StoreApi<HealthState>;

async function readData(storage: KeyValueStore): Promise<HealthData> {
  const json = await storage.getItem(STORAGE_KEY);
  if (json === null) return EMPTY_HEALTH_DATA;
  const { version, data }: { version: number; data: HealthData } = JSON.parse(json);
  if (version !== FORMAT_VERSION) {
    throw new Error(`Health data has version ${version}, expected ${FORMAT_VERSION}`);
  }
  return data;
}

/** Failures become state, which the Health tab shows; neither function rejects. */
export function createHealthStore(storage: KeyValueStore): HealthStore {
  let loading: Promise<void> | undefined;
  return createStore<HealthState>((set, get) => ({
    data: EMPTY_HEALTH_DATA,
    loadStatus: 'loading',
    hasWriteFailed: false,
    load: () =>
      (loading ??= readData(storage).then(
        (data) => set({ data, loadStatus: 'loaded' }),
        () => {
          loading = undefined;
          set({ loadStatus: 'failed' });
        },
      )),
    async update(change) {
      if (get().loadStatus !== 'loaded') await get().load();
      if (get().loadStatus !== 'loaded') return;
      const data = change(get().data);
      set({ data });
      await storage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, data })).then(
        () => set({ hasWriteFailed: false }),
        () => set({ hasWriteFailed: true }),
      );
    },
  }));
}
