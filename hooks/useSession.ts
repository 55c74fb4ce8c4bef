import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionActions, useSessionStore } from '@/context/sessionStore';
import { showToast } from '@/context/toast';
import { getRequestHeaders } from '@/services/api/client';
import { signOut } from '@/types/generated';
import { getMeOptions, getMeQueryKey } from '@/types/generated/@tanstack/react-query.gen';
import type { Session, SessionStage, User } from '@/types/session';

export { useAccountStorage, useCurrentUser } from '@/context/AccountContext';

export function useSessionStage(): SessionStage {
  return useSessionStore(({ session }) => {
    if (session === null) return 'signedOut';
    if (session.user.role === null) return 'setup';
    return session.user.role === 'patient' ? 'patient' : 'centre';
  });
}

/** Returns a function that takes the response of `POST /auth/verify`. */
export function useSignIn(): (session: Session) => Promise<void> {
  return useSessionActions().startSession;
}

/** Returns a function that clears the account from the device, and works offline too. */
export function useSignOut(): () => Promise<void> {
  const { endSession } = useSessionActions();
  return useCallback(async () => {
    // The token is captured here, because it is deleted before the request leaves.
    void signOut({ headers: getRequestHeaders(), throwOnError: false });
    await endSession();
  }, [endSession]);
}

/** Returns a function that takes the profile with which a `/me` mutation answered. */
export function useSetCurrentUser(): (user: User) => Promise<void> {
  const queryClient = useQueryClient();
  const { updateUser } = useSessionActions();
  return useCallback(
    async (user) => {
      // A fetch that started before the mutation would bring the old profile back.
      await queryClient.cancelQueries({ queryKey: getMeQueryKey() });
      queryClient.setQueryData(getMeQueryKey(), user);
      await updateUser(user);
    },
    [queryClient, updateUser],
  );
}

/** Picks up profile changes that were made on another phone. */
export function useCurrentUserSync(): void {
  const { updateUser } = useSessionActions();
  const { data: user } = useQuery({ ...getMeOptions(), meta: { persist: false } });
  useEffect(() => {
    if (user) void updateUser(user);
  }, [user, updateUser]);
}

export function useSessionExpiryNotice(): void {
  const { t } = useTranslation('navigation');
  const hasExpired = useSessionStore((state) => state.hasExpired);
  useEffect(() => {
    if (hasExpired) showToast(t('sessionExpired'));
  }, [hasExpired, t]);
}
