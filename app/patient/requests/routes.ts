import { AddCentresScreen } from './AddCentresScreen';
import { RequestDetailScreen } from './RequestDetailScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    RequestDetail: { requestId: string };
    AddCentres: { requestId: string };
  }
}

export const requestScreens = { RequestDetail: RequestDetailScreen, AddCentres: AddCentresScreen };
