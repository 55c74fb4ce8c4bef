import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useDeviceServices } from '@/context/DeviceServicesContext';

/** Feeds the phone's network and foreground state to TanStack Query, which the app reads. */
export function useConnectivitySync(): void {
  const { network } = useDeviceServices();

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => network.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      // `inactive` is a passing state on iOS, such as under a permission prompt.
      const subscription = AppState.addEventListener('change', (state) =>
        setFocused(state !== 'background'),
      );
      return () => subscription.remove();
    });
  }, [network]);
}
