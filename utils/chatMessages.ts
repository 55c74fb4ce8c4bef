import type { AttachmentKind, ThreadMessage, ThreadSummary } from '@/types/generated';
import type { ChatMessage, DeliveryStatus, OutboxMessage } from '@/types/messages';
import type { User } from '@/types/session';

export function getFileKind(mime: string): AttachmentKind {
  if (mime.startsWith('image/')) return 'image';
  return mime.startsWith('audio/') ? 'audio' : 'document';
}

/** For staff, a colleague's message is outgoing too. */
function isOutgoing(message: Pick<ThreadMessage, 'isFromPatient'>, viewer: User): boolean {
  return message.isFromPatient === (viewer.role === 'patient');
}

function getServerStatus({ readAt }: Pick<ThreadMessage, 'readAt'>): DeliveryStatus {
  return readAt === null ? 'sent' : 'read';
}

function convertServerMessage(message: ThreadMessage, viewer: User): ChatMessage {
  const hasAuthor = !message.isFromPatient && message.senderId !== viewer.id;
  return {
    key: message.senderId === viewer.id ? message.clientId : message.id,
    clientId: message.clientId,
    id: message.id,
    isOutgoing: isOutgoing(message, viewer),
    authorName: (hasAuthor && message.senderName) || undefined,
    body: message.body ?? undefined,
    file: message.attachment ?? undefined,
    sentAt: message.sentAt,
    status: getServerStatus(message),
  };
}

function convertOutboxMessage({ file, ...message }: OutboxMessage): ChatMessage {
  return {
    key: message.clientId,
    clientId: message.clientId,
    isOutgoing: true,
    body: message.body,
    file: file && {
      storedFile: file,
      kind: getFileKind(file.mime),
      fileName: file.name,
      mime: file.mime,
      sizeBytes: file.sizeBytes,
      durationSec: file.durationSec ?? null,
    },
    sentAt: message.createdAt,
    status: message.localState,
  };
}

/** Newest first, with the outbox on top. A message whose ack was lost is in both, and shows once. */
export function mergeChatMessages(
  serverMessages: ThreadMessage[],
  outboxMessages: OutboxMessage[],
  viewer: User,
): ChatMessage[] {
  const delivered = serverMessages.map((message) => convertServerMessage(message, viewer));
  const deliveredKeys = new Set(delivered.map((message) => message.key));
  const unsent = outboxMessages.filter((message) => !deliveredKeys.has(message.clientId));
  return [...unsent.map(convertOutboxMessage).reverse(), ...delivered];
}

interface ThreadPreview {
  body?: string;
  kind?: AttachmentKind;
  sentAt: string;
  /** Undefined for an incoming message. */
  status?: DeliveryStatus;
}

/** The last line of a thread in the list. An unsent message is newer than any on the server. */
export function getThreadPreview(
  { lastMessage }: ThreadSummary,
  lastUnsent: OutboxMessage | undefined,
  viewer: User,
): ThreadPreview | undefined {
  if (lastUnsent) {
    const { body, file, sentAt, status } = convertOutboxMessage(lastUnsent);
    return { body, kind: file?.kind, sentAt, status };
  }
  if (!lastMessage) return undefined;
  return {
    body: lastMessage.body ?? undefined,
    kind: lastMessage.attachmentKind ?? undefined,
    sentAt: lastMessage.sentAt,
    status: isOutgoing(lastMessage, viewer) ? getServerStatus(lastMessage) : undefined,
  };
}
