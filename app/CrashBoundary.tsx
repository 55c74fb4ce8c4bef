import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui';
import { createStyleHook } from '@/context/theme';

/** Offers a restart instead of closing the app when a screen throws while rendering. */
export class CrashBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch() {
    SplashScreen.hide();
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        tone="error"
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: palette.background },
}));
