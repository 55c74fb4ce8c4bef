import { useMutation } from '@tanstack/react-query';

import {
  acceptInviteMutation,
  onboardPatientMutation,
  requestCodeMutation,
  verifyCodeMutation,
} from '@/types/generated/@tanstack/react-query.gen';

import { useSetCurrentUser, useSignIn } from './useSession';

export function useRequestCode() {
  return useMutation(requestCodeMutation());
}

export function useVerifyCode() {
  const signIn = useSignIn();
  return useMutation({ ...verifyCodeMutation(), onSuccess: (session) => signIn(session) });
}

export function useOnboardPatient() {
  return useMutation({ ...onboardPatientMutation(), onSuccess: useSetCurrentUser() });
}

export function useAcceptInvite() {
  return useMutation({ ...acceptInviteMutation(), onSuccess: useSetCurrentUser() });
}
