import { createStackNavigator } from '@react-navigation/stack';

import type { RootParamList } from '@/types/navigation';

export const Stack = createStackNavigator<RootParamList>();

type RootStack = typeof Stack;

// Types `useNavigation()` throughout the app.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}
