import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Centres the browser preview at phone width on a wide window. */
export function PhoneFrame({ children }: { children: ReactNode }) {
  if (Platform.OS !== 'web') return children;
  return (
    <View style={styles.window}>
      <View style={styles.phone}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: '#DCE2EC' },
  phone: { flex: 1, width: '100%', maxWidth: 430, overflow: 'hidden' },
});
