import type {} from '@/types/navigation';

declare module '@/types/navigation' {
  interface RootRoutes {
    CentreSearch: { areaId?: string } | undefined;
    CentreProfile: { centreId: string };
  }
}
