import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSessionStage, useSignIn } from '@/hooks/useSession';

/** Publishes `window.preview`, through which Playwright signs in and jumps to a route. */
export function PreviewBridge() {
  const navigation = useNavigation();
  const signIn = useSignIn();
  const isSignedIn = useSessionStage() !== 'signedOut';

  useEffect(() => {
    window.preview = {
      isSignedIn,
      signIn,
      navigate: (name, params) => navigation.dispatch(CommonActions.navigate(name, params)),
    };
  }, [isSignedIn, navigation, signIn]);

  return null;
}
