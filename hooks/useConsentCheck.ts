import { useConsentSheet } from '@/context/consentSheetStore';

import { useCurrentUser } from './useSession';

/**
 * Returns a function that tells whether the user may send content, and opens the consent sheet if
 * not. The server refuses such content too, but by then it has left the phone.
 */
export function useConsentCheck(): () => boolean {
  const user = useCurrentUser();
  const openConsentSheet = useConsentSheet((state) => state.open);
  return () => {
    const hasConsent = user.role !== 'patient' || user.consentAt !== null;
    if (!hasConsent) openConsentSheet();
    return hasConsent;
  };
}
