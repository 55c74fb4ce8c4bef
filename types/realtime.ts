import type { ServerEvent } from './generated';

export type { ClientFrame, ServerEvent } from './generated';

export type ServerEventOf<Type extends ServerEvent['type']> = Extract<ServerEvent, { type: Type }>;
