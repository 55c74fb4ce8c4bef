import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapPreviewProps } from '@/types/device';

/** About 1 km across. */
const REGION_SPAN_DEGREES = 0.01;

export function MapPreview({ accessibilityLabel, ...coordinate }: MapPreviewProps): ReactElement {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.container}>
      <MapView
        liteMode
        provider={PROVIDER_GOOGLE}
        region={{
          ...coordinate,
          latitudeDelta: REGION_SPAN_DEGREES,
          longitudeDelta: REGION_SPAN_DEGREES,
        }}
        style={StyleSheet.absoluteFill}
        toolbarEnabled={false}
      >
        <Marker coordinate={coordinate} />
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'none' },
});
