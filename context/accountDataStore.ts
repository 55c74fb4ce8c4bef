import { create } from 'zustand';

export interface AccountData {
  /** Sign-out warns first when any feature reports true. */
  hasUnsyncedRecords?: boolean;
  /** Removes what lies outside the account's storage and reminders, which sign-out clears. */
  clear?: () => void | Promise<void>;
}

export const useAccountDataStore = create<{ entries: AccountData[] }>(() => ({ entries: [] }));
