import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSessionActions } from '@/context/sessionStore';
import { showToast } from '@/context/toast';
import {
  deleteAccountMutation,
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

export function useDeleteAccount() {
  const { t } = useTranslation('account');
  const { endSession } = useSessionActions();
  return useMutation({
    ...deleteAccountMutation(),
    async onSuccess() {
      await endSession();
      showToast(t('deletion.done'), { tone: 'success' });
    },
  });
}
