import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { EMPTY_DRAFT, getRequestDraftStore } from '@/context/requestDraftStore';
import type { RequestDraft, RequestStep } from '@/types/requestDraft';
import { isLocalFile } from '@/utils/requestDraft';

import { useAccountStorage } from './useSession';

export function useRequestDraft(): RequestDraft {
  return useStore(getRequestDraftStore(useAccountStorage()));
}

/** Re-renders only when the selected value changes, not on every keystroke of the complaint. */
export function useDraftValue<Value>(select: (draft: RequestDraft) => Value): Value {
  return useStore(getRequestDraftStore(useAccountStorage()), select);
}

export function useIsDraftRestored(): boolean {
  const { persist } = getRequestDraftStore(useAccountStorage());
  return useSyncExternalStore(persist.onFinishHydration, persist.hasHydrated);
}

export function useDraftActions() {
  const storage = useAccountStorage();
  return useMemo(() => {
    const store = getRequestDraftStore(storage);
    return {
      getDraft: store.getState,
      setStep: (step: RequestStep) => store.setState({ step }),
      editDraft: (changes: Partial<RequestDraft>) => store.setState({ clientId: null, ...changes }),
      /** Deletes the local files, and starts again from `content`. */
      async resetDraft(content: Partial<RequestDraft> = {}) {
        const localFiles = store.getState().files.filter(isLocalFile);
        store.setState({ ...EMPTY_DRAFT, ...content });
        await Promise.all(localFiles.map((file) => storage.files.deleteFile(file)));
      },
    };
  }, [storage]);
}
