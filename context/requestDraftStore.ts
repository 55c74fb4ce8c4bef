import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { AccountStorage } from '@/services/storage/encryptedStorage';
import type { RequestDraft } from '@/types/requestDraft';

const FORMAT_VERSION = 1;

export const EMPTY_DRAFT: RequestDraft = {
  step: 'complaint',
  complaint: '',
  suggestions: [],
  areaId: null,
  files: [],
  sourceRequestId: null,
  centres: [],
  clientId: null,
};

function createRequestDraftStore(storage: AccountStorage) {
  return createStore<RequestDraft>()(
    persist(() => EMPTY_DRAFT, {
      name: 'requestDraft',
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
    }),
  );
}

// Sign-out replaces the account's storage object, which drops the draft held in memory too.
const stores = new WeakMap<AccountStorage, ReturnType<typeof createRequestDraftStore>>();

export function getRequestDraftStore(storage: AccountStorage) {
  const store = stores.get(storage) ?? createRequestDraftStore(storage);
  stores.set(storage, store);
  return store;
}
