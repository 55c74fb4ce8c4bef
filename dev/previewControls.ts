import type { Session } from '@/types/session';

/** What the browser preview offers to Playwright, as `window.preview`. */
export interface PreviewControls {
  isSignedIn: boolean;
  signIn(session: Session): Promise<void>;
  navigate(routeName: string, params?: object): void;
}

declare global {
  interface Window {
    preview?: PreviewControls;
    /** Set by Playwright before the bundle runs. */
    previewOptions?: { apiUrl: string; hasTestLogins: boolean };
  }
}
