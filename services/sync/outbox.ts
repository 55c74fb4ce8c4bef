import { onlineManager } from '@tanstack/react-query';

import { type ApiError, toApiError } from '@/services/api/errors';
import { uploadFile } from '@/services/api/uploads';
import type { AccountStorage } from '@/services/storage/encryptedStorage';
import type { Uploader } from '@/types/device';
import type { ApiErrorCode } from '@/types/errors';
import type { AttachmentSummary, ThreadMessage } from '@/types/generated';
import type { StoredFile } from '@/types/media';
import type { MessageContent, OutboxMessage } from '@/types/messages';

import {
  isTransient,
  type MessageSocket,
  retryTransientFailures,
  sendMessage,
} from './messageDelivery';
import { createOutboxStore, type OutboxStore } from './outboxStore';

/** The file can never be sent, so its message leaves the queue instead of blocking it. */
const REJECTED_FILE_CODES: ApiErrorCode[] = [
  'payload_too_large',
  'unsupported_file',
  'audio_too_long',
];

export interface OutboxOptions {
  storage: AccountStorage;
  socket: MessageSocket;
  uploader: Uploader;
  createUuid: () => string;
  /** Settles before the message leaves the outbox, so that it is never missing from the screen. */
  onDelivered: (message: ThreadMessage) => Promise<void> | void;
  /** `threadId` is set when a message failed, and undefined when the storage did. */
  onError: (error: ApiError, threadId?: string) => void;
}

/** Sends each thread's messages one at a time, in the order in which they were written. */
export class Outbox {
  readonly store: OutboxStore;
  private readonly busyThreadIds = new Set<string>();
  /** Spans one period online. Aborting it leaves messages pending, with their attempts unused. */
  private controller?: AbortController;

  constructor(private readonly options: OutboxOptions) {
    this.store = createOutboxStore(options.storage);
  }

  /** Returns the function that stops sending. */
  start(): () => void {
    const unsubscribers = [
      onlineManager.subscribe((isOnline) => (isOnline ? this.resume() : this.pause())),
      this.options.socket.subscribe((event) => {
        if (event.type === 'ready') this.requeue((message) => isTransient(message.errorCode));
      }),
    ];
    if (onlineManager.isOnline()) this.resume();
    this.store
      .load()
      .then(() => this.requeue((message) => isTransient(message.errorCode)), this.reportError);
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      this.pause();
    };
  }

  /** Shows the message at once. Resolves when it is on disk. */
  async enqueue(threadId: string, content: MessageContent): Promise<void> {
    const clientId = this.options.createUuid();
    const createdAt = new Date().toISOString();
    this.store.setMessages((messages) => [
      ...messages,
      { ...content, clientId, threadId, createdAt, localState: 'pending' },
    ]);
    // A new message must not overtake the failed ones before it.
    this.retryThread(threadId);
    await this.store.save().catch(this.reportError);
  }

  retryThread(threadId: string): void {
    this.requeue((message) => message.threadId === threadId);
  }

  async remove(clientId: string): Promise<void> {
    const file = this.store.getState().messages.find((item) => item.clientId === clientId)?.file;
    this.store.setMessages((messages) => messages.filter((item) => item.clientId !== clientId));
    await this.store.save();
    if (file) await this.options.storage.files.deleteFile(file);
  }

  private readonly reportError = (error: unknown) => this.options.onError(toApiError(error));

  private resume(): void {
    this.controller ??= new AbortController();
    this.processThreads();
  }

  private pause(): void {
    this.controller?.abort();
    this.controller = undefined;
  }

  private requeue(isMatch: (message: OutboxMessage) => boolean): void {
    this.store.updateMessages(isMatch, { localState: 'pending', errorCode: undefined });
    this.processThreads();
  }

  private processThreads(): void {
    for (const { threadId } of this.store.getState().messages) {
      if (!this.busyThreadIds.has(threadId)) this.processThread(threadId).catch(this.reportError);
    }
  }

  private async processThread(threadId: string): Promise<void> {
    this.busyThreadIds.add(threadId);
    try {
      await this.store.load();
      while (this.controller) {
        const head = this.store.getState().messages.find((item) => item.threadId === threadId);
        if (head?.localState !== 'pending') break;
        await this.processMessage(head, this.controller.signal);
      }
    } finally {
      this.busyThreadIds.delete(threadId);
    }
  }

  private async processMessage(message: OutboxMessage, signal: AbortSignal): Promise<void> {
    try {
      await this.store.save();
      await this.options.onDelivered(await this.deliver(message, signal));
      await this.remove(message.clientId);
    } catch (error) {
      if (!signal.aborted) await this.handleFailure(message, toApiError(error));
    }
  }

  private async deliver(message: OutboxMessage, signal: AbortSignal): Promise<ThreadMessage> {
    const { socket } = this.options;
    if (!message.file) return sendMessage(socket, message, signal);
    if (message.attachmentId) {
      try {
        return await sendMessage(socket, message, signal);
      } catch (error) {
        // The server purges an upload that no message has claimed within 24 hours.
        if (toApiError(error).code !== 'attachment_unavailable') throw error;
      }
    }
    const attachmentId = await this.upload(message.clientId, message.file, signal);
    this.store.updateMessages((item) => item.clientId === message.clientId, { attachmentId });
    await this.store.save();
    return sendMessage(socket, { ...message, attachmentId }, signal);
  }

  private async upload(clientId: string, storedFile: StoredFile, signal: AbortSignal) {
    const { storage, uploader } = this.options;
    const onProgress = (fraction?: number) => this.store.setUploadProgress(clientId, fraction);
    try {
      const attachment = await storage.files.withTemporaryFile(storedFile, (file) =>
        retryTransientFailures(
          () =>
            uploadFile<AttachmentSummary>(uploader, '/attachments', { file, signal, onProgress }),
          signal,
        ),
      );
      return attachment.id;
    } finally {
      onProgress(undefined);
    }
  }

  private async handleFailure(message: OutboxMessage, error: ApiError): Promise<void> {
    this.options.onError(error, message.threadId);
    if (REJECTED_FILE_CODES.includes(error.code)) return this.remove(message.clientId);
    // The later messages fail with it: sending them would break the order.
    this.store.updateMessages((item) => item.threadId === message.threadId, {
      localState: 'failed',
      errorCode: error.code,
    });
    await this.store.save();
  }
}
