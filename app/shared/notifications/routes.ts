import { NotificationsScreen } from './NotificationsScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    Notifications: undefined;
  }
}

export const notificationScreens = { Notifications: NotificationsScreen };
