import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '@/types/device';
import type { OutboxMessage } from '@/types/messages';

const STORAGE_KEY = 'outbox';
const FORMAT_VERSION = 1;

interface OutboxState {
  /** Oldest first. */
  messages: OutboxMessage[];
  /** The fraction sent of each running upload, by client id. Not persisted. */
  uploadProgress: Partial<Record<string, number>>;
}

export type OutboxStore = ReturnType<typeof createOutboxStore>;

/** Changes show at once. `save` resolves when they are on disk, which must precede sending. */
export function createOutboxStore(storage: KeyValueStore) {
  const store = createStore<OutboxState>(() => ({ messages: [], uploadProgress: {} }));
  let loading: Promise<void> | undefined;

  function setMessages(update: (messages: OutboxMessage[]) => OutboxMessage[]): void {
    store.setState(({ messages }) => ({ messages: update(messages) }));
  }

  async function readMessages(): Promise<void> {
    const json = await storage.getItem(STORAGE_KEY);
    if (json === null) return;
    const stored = JSON.parse(json) as Pick<OutboxState, 'messages'>;
    // A message that was written while the store was loading is the newer one.
    setMessages((messages) => [...stored.messages, ...messages]);
  }

  function load(): Promise<void> {
    loading ??= readMessages().catch((error: unknown) => {
      loading = undefined;
      throw error;
    });
    return loading;
  }

  return {
    ...store,
    load,
    setMessages,
    /** Loads first, so that an early save cannot overwrite the stored queue. */
    async save(): Promise<void> {
      await load();
      const { messages } = store.getState();
      await storage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, messages }));
    },
    updateMessages(
      isMatch: (message: OutboxMessage) => boolean,
      changes: Partial<Pick<OutboxMessage, 'localState' | 'errorCode' | 'attachmentId'>>,
    ): void {
      setMessages((messages) =>
        messages.map((item) => (isMatch(item) ? { ...item, ...changes } : item)),
      );
    },
    setUploadProgress(clientId: string, fraction: number | undefined): void {
      store.setState(({ uploadProgress }) => ({
        uploadProgress: { ...uploadProgress, [clientId]: fraction },
      }));
    },
  };
}
