import { randomUUID } from 'node:crypto';

import type { ThreadMessage, ThreadSummary } from '@/types/generated';

/** Defaults to an unread message from the centre. */
export function createThreadMessage(overrides: Partial<ThreadMessage> = {}): ThreadMessage {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    threadId: 'thread-1',
    senderId: 'staff-1',
    senderName: 'Derya Aksoy',
    isFromPatient: false,
    body: 'Could you send an X-ray?',
    attachmentId: null,
    attachment: null,
    sentAt: '2027-01-14T09:00:00Z',
    readAt: null,
    ...overrides,
  };
}

export function createThread(overrides: Partial<ThreadSummary> = {}): ThreadSummary {
  const { body, isFromPatient, sentAt, readAt } = createThreadMessage();
  return {
    id: 'thread-1',
    centreId: 'centre-1',
    title: 'Boğaz Dental',
    city: 'İstanbul',
    lastMessageAt: sentAt,
    lastMessage: { body, isFromPatient, sentAt, readAt, attachmentKind: null },
    unreadCount: 0,
    allowedActions: ['send', 'block'],
    ...overrides,
  };
}
