import { InboxRequestScreen } from './InboxRequestScreen';
import { OfferFormScreen } from './OfferFormScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    InboxRequest: { requestId: string };
    OfferForm: { requestId: string };
  }
}

export const inboxScreens = { InboxRequest: InboxRequestScreen, OfferForm: OfferFormScreen };
