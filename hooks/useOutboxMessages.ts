import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useOutbox } from '@/context/OutboxProvider';
import type { LocalFile } from '@/types/media';
import type { OutboxMessage } from '@/types/messages';

import { useErrorToast } from './useErrorToast';
import { useAccountStorage } from './useSession';

export function useOutboxMessages(threadId: string): OutboxMessage[] {
  return useStore(
    useOutbox().store,
    useShallow(({ messages }) => messages.filter((message) => message.threadId === threadId)),
  );
}

/** The threads that have unsent messages. */
export function useOutboxThreadIds(): string[] {
  return useStore(
    useOutbox().store,
    useShallow(({ messages }) => [...new Set(messages.map((message) => message.threadId))]),
  );
}

export function useUploadProgress(clientId: string): number | undefined {
  return useStore(useOutbox().store, ({ uploadProgress }) => uploadProgress[clientId]);
}

export function useOutboxActions(threadId: string) {
  const outbox = useOutbox();
  const { files } = useAccountStorage();
  const showError = useErrorToast();
  return {
    sendText: (body: string) => outbox.enqueue(threadId, { body }),
    async sendFiles(localFiles: LocalFile[]) {
      for (const localFile of localFiles) {
        await files
          .saveFile(localFile)
          .then((file) => outbox.enqueue(threadId, { file }), showError);
      }
    },
    retryMessages: () => outbox.retryThread(threadId),
    deleteMessage: (clientId: string) => outbox.remove(clientId).catch(showError),
  };
}
