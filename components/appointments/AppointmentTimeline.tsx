import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import type { ColorName } from '@/constants/palette';
import { createStyleHook } from '@/context/theme';
import { useCentreTimeText } from '@/hooks/useCentreTimeText';
import { useLanguage } from '@/hooks/useLanguage';
import { useCurrentUser } from '@/hooks/useSession';
import type { AppointmentView } from '@/types/generated';
import { buildTimeline, type TimelineStep } from '@/utils/appointmentTimeline';
import { formatPattern } from '@/utils/dates';

import { TitledCard } from './TitledCard';

const STATE_ICONS: Record<TimelineStep['state'], { name: IconName; color: ColorName }> = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'accent' },
  future: { name: 'ellipse-outline', color: 'outline' },
  stopped: { name: 'close-circle', color: 'muted' },
};

export function AppointmentTimeline({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation('appointments');
  const styles = useStyles();
  const language = useLanguage();
  const { formatDateAndTime } = useCentreTimeText();
  const steps = buildTimeline(appointment, useCurrentUser().role === 'patient');

  function describeStep({ name, occurredAt }: TimelineStep): string | undefined {
    if (name === 'visit') return formatDateAndTime(appointment);
    return occurredAt ? formatPattern(occurredAt, 'd MMM, HH:mm', language) : undefined;
  }

  return (
    <TitledCard title={t('timeline.title')}>
      <View>
        {steps.map((step, index) => {
          const isLast = index === steps.length - 1;
          const description = describeStep(step);
          return (
            <Row key={step.name} accessible align="stretch">
              <Stack gap={0} align="center">
                <Icon {...STATE_ICONS[step.state]} size={22} />
                {!isLast && <View style={[styles.line, step.state === 'done' && styles.passed]} />}
              </Stack>
              <Stack fill gap={0} style={!isLast && styles.step}>
                <Text variant="cardTitle" color={step.state === 'future' ? 'muted' : 'text'}>
                  {t(`timeline.${step.name}`)}
                </Text>
                {description && (
                  <Text variant="metadata" color="muted">
                    {description}
                  </Text>
                )}
              </Stack>
            </Row>
          );
        })}
      </View>
    </TitledCard>
  );
}

const useStyles = createStyleHook((palette) => ({
  line: { flex: 1, width: 2, backgroundColor: palette.border },
  passed: { backgroundColor: palette.success },
  step: { paddingBottom: spacing.lg },
}));
