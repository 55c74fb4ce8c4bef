export {};

declare module '@/types/navigation' {
  interface RootRoutes {
    Thread: { threadId: string };
  }
}
