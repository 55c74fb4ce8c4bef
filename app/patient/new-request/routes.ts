import { NewRequestScreen } from './NewRequestScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    NewRequest: { centreId?: string; areaId?: string; sourceRequestId?: string } | undefined;
  }
}

export const newRequestScreens = { NewRequest: NewRequestScreen };
