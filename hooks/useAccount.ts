import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSessionActions } from '@/context/sessionStore';
import { showToast } from '@/context/toast';
import { fetchOwnEventIds } from '@/services/calendarEvents';
import { deleteAccount } from '@/types/generated';
import {
  grantConsentMutation,
  updateMeMutation,
} from '@/types/generated/@tanstack/react-query.gen';

import { useCalendarContext } from './useCalendarEvents';
import { useCurrentUser, useSetCurrentUser } from './useSession';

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
  const isPatient = useCurrentUser().role === 'patient';
  const loadCalendarContext = useCalendarContext();
  return useMutation({
    async mutationFn() {
      const context = await loadCalendarContext();
      // Only the server knows the event ids, and it deletes them with the account.
      const eventIds = isPatient ? await fetchOwnEventIds(context) : [];
      await deleteAccount();
      // The account is gone, so a calendar failure must not keep its session open.
      await Promise.allSettled(eventIds.map((eventId) => context.calendar.deleteEvent(eventId)));
    },
    async onSuccess() {
      await endSession();
      showToast(t('deletion.done'), { tone: 'success' });
    },
  });
}
