import type { ComponentType } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSessionStage } from '@/hooks/useSession';
import type { RootRoutes } from '@/types/navigation';

import { screensByStage } from './screens';
import { Stack } from './Stack';

export function RootNavigator() {
  const stage = useSessionStage();
  const isMotionReduced = useReducedMotion();
  const screens = Object.entries(screensByStage[stage]) as [keyof RootRoutes, ComponentType][];
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        animation: isMotionReduced ? 'none' : undefined,
        // By default, the stack turns the back swipe off together with its animation.
        gestureEnabled: Platform.OS === 'ios',
      }}
    >
      {screens.map(([name, component]) => (
        <Stack.Screen key={name} navigationKey={stage} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
