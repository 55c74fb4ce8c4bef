import { ThreadScreen } from './ThreadScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    Thread: { threadId: string };
  }
}

export const messageScreens = { Thread: ThreadScreen };
