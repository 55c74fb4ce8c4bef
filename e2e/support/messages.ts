import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createMessage, listMessages, openThread } from '@/types/generated';

import { type Account, createPatient, createStaff } from './accounts';
import { navigateTo, openApp } from './app';

/** A new patient and a new centre, with a thread that has no messages. */
export async function createConversation(centreName?: string) {
  const [patient, staff] = await Promise.all([
    createPatient(),
    createStaff(centreName ? { name: centreName } : {}),
  ]);
  const { data } = await openThread({ client: patient.client, body: { centreId: staff.centreId } });
  return { patient, staff, threadId: data.id };
}

export async function postMessage({ client }: Account, threadId: string, body: string) {
  await createMessage({
    client,
    path: { thread_id: threadId },
    body: { clientId: randomUUID(), body },
  });
}

export async function fetchMessages({ client }: Account, threadId: string) {
  return (await listMessages({ client, path: { thread_id: threadId } })).data.items;
}

export async function openThreadScreen(page: Page, account: Account, threadId: string) {
  await openApp(page, account);
  await navigateTo(page, 'Thread', { threadId });
}

/** Drops every socket frame in one direction that has the type `frameType`. */
export async function dropSocketFrames(page: Page, frameType: 'message.send' | 'message.ack') {
  const isDropped = (frame: string | Buffer) => JSON.parse(String(frame)).type === frameType;
  await page.routeWebSocket(/\/ws$/, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => isDropped(frame) || server.send(frame));
    server.onMessage((frame) => isDropped(frame) || socket.send(frame));
  });
}
