import type { DeviceServices } from '@/types/device';
import type { Session, User } from '@/types/session';

import { QUERY_CACHE_KEY } from './api/queryPersistence';
import type { EncryptedStorage } from './storage/encryptedStorage';

const TOKEN_KEY = 'sessionToken';
const USER_KEY = 'sessionUser.v1';

export type SessionStorage = ReturnType<typeof createSessionStorage>;

/** What a sign-in, a 401 and a sign-out each write to, or remove from, the device. */
export function createSessionStorage(
  { secureStore, notificationScheduler }: DeviceServices,
  { deviceStore, getAccountStorage, clearAccounts }: EncryptedStorage,
) {
  async function loadUser(): Promise<User | null> {
    const json = await deviceStore.getItem(USER_KEY);
    return json === null ? null : (JSON.parse(json) as User);
  }

  function saveUser(user: User): Promise<void> {
    return deviceStore.setItem(USER_KEY, JSON.stringify(user));
  }

  return {
    saveUser,

    /** Needs no network. The iOS keychain outlives an uninstall, so a token alone is no session. */
    async loadSession(): Promise<Session | null> {
      const [token, user] = await Promise.all([secureStore.getItem(TOKEN_KEY), loadUser()]);
      return token !== null && user !== null ? { token, user } : null;
    },

    async saveSession({ token, user }: Session): Promise<void> {
      const previousUser = await loadUser();
      if (previousUser?.id !== user.id) await notificationScheduler.clearAll();
      await clearAccounts(user.id);
      await secureStore.setItem(TOKEN_KEY, token);
      await saveUser(user);
    },

    /** Keeps records, queues and reminders, so that the same user loses nothing. */
    async expireSession(userId: string): Promise<void> {
      await secureStore.removeItem(TOKEN_KEY);
      await getAccountStorage(userId).removeItem(QUERY_CACHE_KEY);
    },

    async clearSession(): Promise<void> {
      await Promise.all([
        secureStore.removeItem(TOKEN_KEY),
        deviceStore.removeItem(USER_KEY),
        clearAccounts(),
        notificationScheduler.clearAll(),
      ]);
    },
  };
}
