import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider } from '@/components/ui';
import { DeviceServicesProvider } from '@/context/DeviceServicesContext';
import { SessionProvider } from '@/context/SessionProvider';
import { ThemeProvider, useNavigationTheme } from '@/context/theme';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useConnectivitySync } from '@/hooks/useConnectivitySync';
import { useLanguageSync } from '@/hooks/useLanguage';
import { useSessionExpiryNotice } from '@/hooks/useSession';
import { useTimeZoneReload } from '@/hooks/useTimeZoneReload';
import type { DeviceServices } from '@/types/device';

import { AccountOverlays, AccountScope } from './AccountScope';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

interface AppRootProps extends PropsWithChildren {
  apiUrl: string;
  deviceServices: DeviceServices;
}

/** `children` are drawn over the screens, inside every provider. */
export function AppRoot({ deviceServices, ...props }: AppRootProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceServicesProvider deviceServices={deviceServices}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <CrashBoundary>
                <AppContent {...props} />
              </CrashBoundary>
            </ThemeProvider>
          </DeviceServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ apiUrl, children }: Omit<AppRootProps, 'deviceServices'>) {
  const areFontsLoaded = useAppFonts();
  const navigationTheme = useNavigationTheme();
  useLanguageSync();
  useConnectivitySync();
  useSessionExpiryNotice();
  useTimeZoneReload();

  return (
    <SessionProvider apiUrl={apiUrl}>
      {areFontsLoaded && (
        <NavigationContainer theme={navigationTheme} onReady={SplashScreen.hide}>
          <AccountScope>
            <OverlayProvider>
              <RootNavigator />
              <AccountOverlays />
              {children}
            </OverlayProvider>
          </AccountScope>
        </NavigationContainer>
      )}
    </SessionProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
