import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, renderHook } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import { OverlayProvider } from '@/components/ui';
import { CurrentUserContext } from '@/context/AccountContext';
import { useConsentSheet } from '@/context/consentSheetStore';
import { DeviceServicesProvider } from '@/context/DeviceServicesContext';
import { RealtimeContext } from '@/context/RealtimeProvider';
import { useSessionStore } from '@/context/sessionStore';
import { ThemeProvider } from '@/context/theme';
import { hideToast } from '@/context/toast';
import { useConnectivitySync } from '@/hooks/useConnectivitySync';
import { createQueryClient } from '@/services/api/queryClient';
import type { RootRoutes, ScreenProps } from '@/types/navigation';
import type { ServerEvent } from '@/types/realtime';
import type { User } from '@/types/session';

import { createFakeDeviceServices, type FakeDeviceServices } from './fakeDeviceServices';
import { createFakeRealtime } from './realtime';
import { createPatient } from './users';

interface RenderOptions {
  /** Defaults to a patient who has consented. Null renders signed out. */
  user?: User | null;
  deviceServices?: FakeDeviceServices;
  /** A feature's own providers. */
  wrapper?: ComponentType<PropsWithChildren>;
}

const Stack = createStackNavigator();
const teardowns: (() => void)[] = [];

afterEach(() => teardowns.splice(0).forEach((teardown) => teardown()));

function SessionScope({ children }: PropsWithChildren) {
  useConnectivitySync();
  const user = useSessionStore((state) => state.session?.user ?? null);
  // As in the app, a signed-in tree does not render again after its session has ended.
  const isSignedOut = useSessionStore((state) => state.session === null && state.isRestored);
  return <CurrentUserContext value={user}>{isSignedOut ? null : children}</CurrentUserContext>;
}

function createEnvironment({
  user = createPatient(),
  deviceServices = createFakeDeviceServices(),
  wrapper: FeatureProviders = ({ children }) => children,
}: RenderOptions) {
  const queryClient = createQueryClient(useConsentSheet.getState().open);
  const realtime = createFakeRealtime();
  /** Receives each action that leaves the rendered screen, such as `navigate` or `goBack`. */
  const onNavigate = jest.fn<void, [NavigationAction]>();
  useSessionStore.setState({ isRestored: false, session: user && { token: 'token', user } });
  useConsentSheet.getState().close();
  hideToast();
  teardowns.push(() => realtime.client.disconnect());

  function Providers({ children }: PropsWithChildren) {
    return (
      <DeviceServicesProvider deviceServices={deviceServices}>
        <ThemeProvider>
          <SessionScope>
            <QueryClientProvider client={queryClient}>
              <RealtimeContext value={realtime.client}>
                <NavigationContainer onUnhandledAction={onNavigate}>
                  <FeatureProviders>
                    <OverlayProvider>{children}</OverlayProvider>
                  </FeatureProviders>
                </NavigationContainer>
              </RealtimeContext>
            </QueryClientProvider>
          </SessionScope>
        </ThemeProvider>
      </DeviceServicesProvider>
    );
  }

  const controls = {
    deviceServices,
    queryClient,
    onNavigate,
    sentFrames: realtime.sentFrames,
    emitEvent: (event: ServerEvent) => act(async () => realtime.emitEvent(event)),
  };
  return { Providers, controls };
}

/** Renders a component, or a tab's screen, inside the app's providers and a one-screen stack. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { Providers, controls } = createEnvironment(options);
  const result = render(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Test">{() => element}</Stack.Screen>
    </Stack.Navigator>,
    { wrapper: Providers },
  );
  return { ...controls, unmount: result.unmount };
}

/** Renders a route's screen with `params`. */
export function renderScreen<Name extends keyof RootRoutes>(
  component: ComponentType<ScreenProps<Name>>,
  params: NoInfer<RootRoutes[Name]>,
  options: RenderOptions = {},
) {
  const { Providers, controls } = createEnvironment(options);
  const result = render(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Test" component={component as ComponentType} initialParams={params} />
    </Stack.Navigator>,
    { wrapper: Providers },
  );
  return { ...controls, unmount: result.unmount };
}

export function renderHookWithProviders<Result>(hook: () => Result, options: RenderOptions = {}) {
  const { Providers, controls } = createEnvironment(options);
  return { ...controls, ...renderHook(hook, { wrapper: Providers }) };
}
