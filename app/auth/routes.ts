import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';
import { InviteScreen } from './InviteScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { RoleScreen } from './RoleScreen';
import { WelcomeScreen } from './WelcomeScreen';

declare module '@/types/navigation' {
  interface RootRoutes {
    Welcome: undefined;
    Email: undefined;
    Code: { email: string; resendAfterSeconds: number };
    Role: undefined;
    Invite: undefined;
    Onboarding: undefined;
  }
}

export const signInScreens = { Welcome: WelcomeScreen, Email: EmailScreen, Code: CodeScreen };

export const setupScreens = {
  Role: RoleScreen,
  Invite: InviteScreen,
  Onboarding: OnboardingScreen,
};
