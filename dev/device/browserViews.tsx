import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { PickerSheet } from '@/components/device/PickerSheet';
import type { DateTimePickerProps, MapPreviewProps, VideoPlayerProps } from '@/types/device';

/** A schematic street map with a marker. */
export function MapPreview({ accessibilityLabel }: MapPreviewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-label={accessibilityLabel} role="img" style={{ flex: 1 }}>
      <Svg height="100%" preserveAspectRatio="xMidYMid slice" viewBox="0 0 360 180" width="100%">
        <Rect fill={colors.surfaceVariant} height={180} width={360} />
        <Path d="M0 130Q50 120 80 180H0Z" fill={colors.primary} opacity={0.25} />
        <Path
          d="M0 52L360 28M60 122L360 100M70 0L110 180M215 0L235 180M300 0L322 180"
          stroke={colors.surface}
          strokeWidth={9}
        />
        <Path d="M180 106Q162 84 162 74A18 18 0 0 1 198 74Q198 84 180 106" fill={colors.primary} />
        <Circle cx={180} cy={74} fill={colors.onPrimary} r={6} />
      </Svg>
    </View>
  );
}

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, minimumDate, onConfirm, onDismiss } = props;
  const { colors, dark } = useTheme();
  const [value, setValue] = useState(props.value);
  const confirmValue = (): void => (value ? onConfirm(value) : onDismiss());
  return (
    <PickerSheet onConfirm={confirmValue} onDismiss={onDismiss} title={title}>
      <input
        aria-label={title}
        min={minimumDate}
        onChange={(event) => setValue(event.target.value)}
        onKeyUp={(event) => event.key === 'Enter' && confirmValue()}
        style={{
          background: colors.surfaceVariant,
          border: 0,
          color: colors.onSurface,
          colorScheme: dark ? 'dark' : 'light',
          font: '20px sans-serif',
          padding: 16,
        }}
        type={mode}
        defaultValue={props.value}
      />
    </PickerSheet>
  );
}

export function VideoPlayer({ uri, accessibilityLabel, onError }: VideoPlayerProps): ReactElement {
  return (
    <video
      aria-label={accessibilityLabel}
      controls
      onError={onError}
      src={uri}
      style={{ height: '100%', width: '100%' }}
    />
  );
}
