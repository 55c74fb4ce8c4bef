import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/dimensions';
import { usePalette } from '@/context/theme';
import { useVoicePlayback } from '@/hooks/useVoicePlayback';
import type { ChatFile } from '@/types/messages';
import { formatDuration } from '@/utils/dates';

import { Waveform } from './Waveform';

const TRACK_WIDTH = 110;
const SEEK_STEP_SEC = 5;
/** A progress bar in the shape of a waveform. It does not depict the recording. */
const TRACK_LEVELS = [
  0.2, 0.5, 0.8, 0.4, 1, 0.6, 0.3, 0.7, 0.9, 0.5, 0.2, 0.4, 0.8, 0.6, 0.3, 0.5, 0.2, 0.1,
];

export function VoiceContent({ file, isOutgoing }: { file: ChatFile; isOutgoing: boolean }) {
  const { t } = useTranslation('messages');
  const palette = usePalette();
  const { status, togglePlayback, seekTo } = useVoicePlayback(file);
  const color = isOutgoing ? 'onAccent' : 'accent';
  const durationSec = Math.max(1, Math.round(file.durationSec ?? 0));
  const positionSec = status?.positionSec ?? 0;
  const isActive = status !== undefined && status.state !== 'paused';
  const seekWithin = (seconds: number) => seekTo(Math.min(durationSec, Math.max(0, seconds)));

  return (
    <Row gap="sm" style={styles.content}>
      <Touchable
        aria-label={t(isActive ? 'voice.pause' : 'voice.play')}
        onPress={togglePlayback}
        style={styles.button}
      >
        {status?.state === 'loading' ? (
          <ActivityIndicator aria-hidden size={22} color={palette[color]} />
        ) : (
          <Icon name={isActive ? 'pause-circle' : 'play-circle'} size={38} color={color} />
        )}
      </Touchable>
      <Pressable
        role="slider"
        aria-label={t('voice.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekWithin(positionSec + (actionName === 'increment' ? 1 : -1) * SEEK_STEP_SEC)
        }
        onPressIn={({ nativeEvent: { locationX = 0 } }) =>
          seekWithin((locationX / TRACK_WIDTH) * durationSec)
        }
        onPress={status ? undefined : togglePlayback}
        style={styles.track}
      >
        <Waveform
          levels={TRACK_LEVELS}
          color={color}
          progress={status && positionSec / durationSec}
        />
      </Pressable>
      <Text variant="metadata" color={isOutgoing ? 'onAccent' : 'secondary'} style={styles.time}>
        {formatDuration(status ? positionSec : durationSec)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.xs, paddingLeft: 6, paddingRight: 14 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  track: {
    width: TRACK_WIDTH,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
  },
  time: { fontVariant: ['tabular-nums'] },
});
