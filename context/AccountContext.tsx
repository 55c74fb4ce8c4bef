import { createContext, use } from 'react';

import type { AccountStorage } from '@/services/storage/encryptedStorage';
import type { User } from '@/types/session';

import { useEncryptedStorage } from './DeviceServicesContext';

/**
 * Screens read the user from this context rather than from the session store, so that none of
 * them renders once more, without a user, between sign-out and its unmount.
 */
export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (user === null) throw new Error('useCurrentUser was called without a session');
  return user;
}

/** The signed-in user's encrypted values and files. Sign-out deletes them; a 401 does not. */
export function useAccountStorage(): AccountStorage {
  return useEncryptedStorage().getAccountStorage(useCurrentUser().id);
}
