import { createThreadMessage } from '@/tests/messages';
import { createPatient, createStaff } from '@/tests/users';
import type { OutboxMessage } from '@/types/messages';

import { mergeChatMessages } from './chatMessages';

function createUnsent(clientId: string): OutboxMessage {
  const createdAt = '2027-01-14T09:00:00Z';
  return { clientId, body: clientId, threadId: 'thread-1', createdAt, localState: 'pending' };
}

test('puts unsent messages after those on the server', () => {
  const unsent = [createUnsent('second'), createUnsent('third')];

  const messages = mergeChatMessages(
    [createThreadMessage({ body: 'first' })],
    unsent,
    createPatient(),
  );

  expect(messages.map(({ body }) => body)).toEqual(['third', 'second', 'first']);
});

test('shows a message once when its ack was lost', () => {
  const stored = createThreadMessage({ clientId: 'a', senderId: 'patient-1', isFromPatient: true });

  const messages = mergeChatMessages([stored], [createUnsent('a')], createPatient());

  expect(messages.map(({ status }) => status)).toEqual(['sent']);
});

test('shows a colleague’s message as outgoing, with the author', () => {
  const stored = createThreadMessage({ senderId: 'staff-2', senderName: 'Kerem Aydın' });

  const [message] = mergeChatMessages([stored], [], createStaff());

  expect(message).toMatchObject({ isOutgoing: true, authorName: 'Kerem Aydın' });
});
