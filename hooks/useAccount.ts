import { useMutation } from '@tanstack/react-query';

import {
  grantConsentMutation,
  updateMeMutation,
} from '@/types/generated/@tanstack/react-query.gen';

import { useSetCurrentUser } from './useSession';

export function useUpdateProfile() {
  return useMutation({
    ...updateMeMutation(),
    // Each response is the whole profile, so updates run in sequence.
    scope: { id: 'profile' },
    onSuccess: useSetCurrentUser(),
  });
}

export function useGrantConsent() {
  return useMutation({ ...grantConsentMutation(), onSuccess: useSetCurrentUser() });
}
