import { useMemo } from 'react';
import { create } from 'zustand';

import { createSessionStorage, type SessionStorage } from '@/services/sessionStorage';
import type { Session, User } from '@/types/session';

import { useConsentSheet } from './consentSheetStore';
import { useDeviceServices, useEncryptedStorage } from './DeviceServicesContext';

interface SessionState {
  isRestored: boolean;
  session: Session | null;
  /** True from a 401 until the next sign-in, so that the app can say why it shows Welcome. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  isRestored: false,
  session: null,
  hasExpired: false,
}));

function createSessionActions(storage: SessionStorage) {
  const { getState, setState } = useSessionStore;

  function setSession(session: Session | null, hasExpired = false): void {
    useConsentSheet.getState().close();
    setState({ isRestored: true, session, hasExpired });
  }

  return {
    async restoreSession(): Promise<void> {
      // An unreadable keychain leads to Welcome; signing in again keeps the account's data.
      setSession(await storage.loadSession().catch(() => null));
    },
    async startSession(session: Session): Promise<void> {
      await storage.saveSession(session);
      setSession(session);
    },
    async updateUser(user: User): Promise<void> {
      const { session } = getState();
      if (session?.user.id !== user.id) return;
      setState({ session: { ...session, user } });
      await storage.saveUser(user);
    },
    async expireSession(): Promise<void> {
      const { session } = getState();
      if (session === null) return;
      setSession(null, true);
      await storage.expireSession(session.user.id);
    },
    async endSession(): Promise<void> {
      setSession(null);
      await storage.clearSession();
    },
  };
}

export function useSessionActions() {
  const deviceServices = useDeviceServices();
  const encryptedStorage = useEncryptedStorage();
  return useMemo(
    () => createSessionActions(createSessionStorage(deviceServices, encryptedStorage)),
    [deviceServices, encryptedStorage],
  );
}
