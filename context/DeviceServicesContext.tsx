import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from 'react';

import { createEncryptedStorage, type EncryptedStorage } from '@/services/storage/encryptedStorage';
import type { DeviceServices } from '@/types/device';

interface DeviceContextValue {
  deviceServices: DeviceServices;
  encryptedStorage: EncryptedStorage;
}

const DeviceContext = createContext<DeviceContextValue | null>(null);

interface DeviceServicesProviderProps {
  deviceServices: DeviceServices;
  children: ReactNode;
}

export function DeviceServicesProvider({
  deviceServices,
  children,
}: DeviceServicesProviderProps): ReactElement {
  const value = useMemo(
    () => ({ deviceServices, encryptedStorage: createEncryptedStorage(deviceServices) }),
    [deviceServices],
  );
  // A previous process may have been terminated before it deleted its plaintext files.
  useEffect(() => void deviceServices.fileSystem.clearTemporaryFiles(), [deviceServices]);
  return <DeviceContext value={value}>{children}</DeviceContext>;
}

function useDeviceContext(): DeviceContextValue {
  const value = use(DeviceContext);
  if (value === null) throw new Error('DeviceServicesProvider is missing from the component tree');
  return value;
}

export function useDeviceServices(): DeviceServices {
  return useDeviceContext().deviceServices;
}

export function useEncryptedStorage(): EncryptedStorage {
  return useDeviceContext().encryptedStorage;
}
