import type { ApiErrorCode } from './errors';
import type { AttachmentKind, AttachmentSummary } from './generated';
import type { StoredFile } from './media';

export type MessageContent =
  { body: string; file?: undefined } | { body?: undefined; file: StoredFile };

/** A message that the server has not acknowledged. It exists only on the device. */
export type OutboxMessage = MessageContent & {
  clientId: string;
  threadId: string;
  createdAt: string;
  localState: 'pending' | 'failed';
  /** Set once `file` is uploaded. The file is kept, because the server purges unsent uploads. */
  attachmentId?: string;
  errorCode?: ApiErrorCode;
};

export type DeliveryStatus = OutboxMessage['localState'] | 'sent' | 'read';

/** A message's file, on the server or still in the outbox. */
export type ChatFile = Omit<AttachmentSummary, 'id' | 'kind'> & { kind: AttachmentKind } & (
    { id: string; storedFile?: undefined } | { id?: undefined; storedFile: StoredFile }
  );

/** A row of the thread screen. Its `key` stays the same from pending to read. */
export interface ChatMessage {
  key: string;
  clientId: string;
  /** Undefined until the server has the message. */
  id?: string;
  isOutgoing: boolean;
  /** Set for a message by a staff member other than the viewer. */
  authorName?: string;
  body?: string;
  file?: ChatFile;
  sentAt: string;
  status: DeliveryStatus;
}
