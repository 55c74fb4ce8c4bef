import type { ClientFrame, ServerEvent } from '@/types/realtime';
import { getBackoffDelay } from '@/utils/backoff';

import type { SocketConnection, SocketHandlers } from './socketTransport';

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

interface RealtimeOptions {
  openConnection: (handlers: SocketHandlers) => SocketConnection;
  onUnauthorized: () => void;
}

/** Keeps one authenticated socket open: reconnects with backoff, and detects a dead one by ping. */
export class RealtimeClient {
  private readonly listeners = new Set<(event: ServerEvent) => void>();
  private connection?: SocketConnection;
  private isReady = false;
  private failureCount = 0;
  /** The next reconnect, ping or response deadline; only one is pending at a time. */
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: RealtimeOptions) {}

  /** Connects now, without waiting for the backoff. On a ready socket, checks that it is alive. */
  connect(): void {
    if (this.isReady) return this.ping();
    if (this.connection) return;
    this.schedule(() => this.handleLoss(), RESPONSE_TIMEOUT_MS);
    this.connection = this.options.openConnection({
      onEvent: (event) => this.handleEvent(event),
      onClose: (reason) => (reason === 'lost' ? this.handleLoss() : this.handleUnauthorized()),
    });
  }

  disconnect(): void {
    clearTimeout(this.timer);
    this.connection?.close();
    this.connection = undefined;
    this.isReady = false;
  }

  /** Returns false, without sending, unless the socket is authenticated. */
  send(frame: ClientFrame): boolean {
    if (this.isReady) this.connection?.send(frame);
    return this.isReady;
  }

  /** A `ready` event marks each connection. Returns the unsubscriber. */
  subscribe(listener: (event: ServerEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'ready') {
      this.isReady = true;
      this.failureCount = 0;
    }
    this.schedule(() => this.ping(), PING_INTERVAL_MS);
    for (const listener of [...this.listeners]) listener(event);
  }

  private ping(): void {
    this.schedule(() => this.handleLoss(), RESPONSE_TIMEOUT_MS);
    this.send({ type: 'ping' });
  }

  private handleLoss(): void {
    this.disconnect();
    this.schedule(() => this.connect(), getBackoffDelay(this.failureCount++));
  }

  private handleUnauthorized(): void {
    this.disconnect();
    this.options.onUnauthorized();
  }

  private schedule(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
