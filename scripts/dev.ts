/** Starts the dev server, waits until it is ready, and then starts Expo in the same terminal. */
import { type ChildProcess, spawn } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { TEST_LOGINS } from '@/dev/testLogins';

const API_PORT = process.env.PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const API_URL = `http://localhost:${API_PORT}`;
const POLL_INTERVAL_MS = 250;

const children: ChildProcess[] = [];

function startProcess(commandLine: string, env: Record<string, string>, hasInput: boolean): void {
  const [command = '', ...args] = commandLine.split(' ');
  const child = spawn(command, args, {
    env: { ...process.env, ...env },
    stdio: [hasInput ? 'inherit' : 'ignore', 'inherit', 'inherit'],
  });
  children.push(child);
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  child.on('error', (error) => {
    console.error(`Cannot run "${command}": ${error.message}. See the README for what to install.`);
    process.exit(1);
  });
}

async function waitForServer(): Promise<void> {
  while (!(await fetch(`${API_URL}/health`).catch(() => null))?.ok) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

async function main(): Promise<void> {
  process.on('exit', () => children.forEach((child) => child.kill()));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(0));

  // All interfaces, so that a phone on the same network reaches the server.
  const serverEnv = { PORT: API_PORT, HOST: process.env.HOST ?? '0.0.0.0' };
  startProcess('poetry -C backend run python -m dev', serverEnv, false);
  await waitForServer();

  console.log(`\nBrowser preview: http://localhost:${APP_PORT}`);
  console.log('Test logins (the button on Welcome signs in with one tap):');
  for (const [email, description] of Object.entries(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(20)}${description}`);
  }
  // Expo owns the terminal's input, which it needs to print the QR code.
  startProcess(`expo start dev --go --port ${APP_PORT}`, { EXPO_PUBLIC_API_PORT: API_PORT }, true);
}

void main();
