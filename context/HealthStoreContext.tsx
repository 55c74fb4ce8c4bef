import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useEffect,
  useState,
} from 'react';

import { createHealthStore, type HealthStore } from '@/services/sync/healthStore';

import { useAccountStorage } from './AccountContext';

const HealthStoreContext = createContext<HealthStore | null>(null);

export function HealthStoreProvider({ children }: PropsWithChildren): ReactElement {
  const storage = useAccountStorage();
  const [store] = useState(() => createHealthStore(storage));
  useEffect(() => void store.getState().load(), [store]);
  return <HealthStoreContext value={store}>{children}</HealthStoreContext>;
}

export function useHealthStore(): HealthStore {
  const store = use(HealthStoreContext);
  if (store === null) throw new Error('HealthStoreProvider is missing from the component tree');
  return store;
}
