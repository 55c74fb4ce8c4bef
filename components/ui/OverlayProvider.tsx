import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { useOpenSheetCount } from '@/context/openSheetStore';

import { ToastHost } from './ToastHost';

/** Draws sheets above the navigators and toasts above both. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const hasOpenSheet = useOpenSheetCount((count) => count > 0);
  return (
    <View style={styles.fill}>
      <Portal.Host>
        <View aria-hidden={hasOpenSheet} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
      <ToastHost />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
