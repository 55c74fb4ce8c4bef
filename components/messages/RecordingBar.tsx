import { useTranslation } from 'react-i18next';

import { Icon, IconButton, Row, Text } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/dimensions';
import { MAX_VOICE_DURATION_SEC } from '@/constants/messages';
import { createStyleHook } from '@/context/theme';
import type { RecordingProgress } from '@/hooks/useVoiceRecorder';
import { formatDuration } from '@/utils/dates';

import { Waveform } from './Waveform';

interface RecordingBarProps {
  progress: RecordingProgress;
  onCancel: () => void;
  onSend: () => void;
}

export function RecordingBar({ progress, onCancel, onSend }: RecordingBarProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const { durationSec, hasEnded } = progress;
  const duration = formatDuration(durationSec);
  const endKey = durationSec < MAX_VOICE_DURATION_SEC ? 'voice.stopped' : 'voice.limitReached';
  const state = t(hasEnded ? endKey : 'voice.recording');
  return (
    <Row gap="sm">
      <IconButton icon="trash-outline" color="error" label={t('voice.cancel')} onPress={onCancel} />
      <Row
        fill
        accessible
        role="timer"
        aria-label={`${state}, ${duration}`}
        gap="sm"
        style={styles.meter}
      >
        <Icon name={hasEnded ? 'stop' : 'ellipse'} size={12} color="error" />
        <Text variant="cardTitle" style={styles.duration}>
          {duration}
        </Text>
        {hasEnded ? (
          <Text variant="metadata" color="secondary">
            {state}
          </Text>
        ) : (
          <Waveform levels={progress.levels} color="accent" />
        )}
      </Row>
      <IconButton icon="arrow-up" variant="primary" label={t('voice.send')} onPress={onSend} />
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  meter: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: palette.recessed,
  },
  duration: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));
