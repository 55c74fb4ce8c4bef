import { AccessLogScreen } from './AccessLogScreen';
import { AccountScreen } from './AccountScreen';
import { ConsentScreen } from './ConsentScreen';
import { PersonalDetailsScreen } from './PersonalDetailsScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    Account: undefined;
    PersonalDetails: undefined;
    Consent: undefined;
    AccessLog: undefined;
  }
}

export const accountScreens = { Account: AccountScreen };

export const patientAccountScreens = {
  PersonalDetails: PersonalDetailsScreen,
  Consent: ConsentScreen,
  AccessLog: AccessLogScreen,
};
