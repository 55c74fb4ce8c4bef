import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';

import { Row, Stack } from './Layout';
import { Text } from './Text';

interface WizardProgressProps {
  /** One-based. */
  step: number;
  stepCount: number;
  label: string;
}

export function WizardProgress({ step, stepCount, label }: WizardProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Stack gap="sm">
      <Row aria-hidden gap={6}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < step && styles.reached]} />
        ))}
      </Row>
      <Text variant="metadata" color="muted">
        {`${t('step', { step, stepCount })} · `}
        <Text variant="metadataStrong" color="accent">
          {label}
        </Text>
      </Text>
    </Stack>
  );
}

/** The question of a wizard step or form, with an optional explanation. */
export function StepHeading({ title, description }: { title: string; description?: string }) {
  return (
    <Stack gap={6}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {description ? <Text color="secondary">{description}</Text> : null}
    </Stack>
  );
}

const useStyles = createStyleHook((palette) => ({
  segment: { flex: 1, height: 4, borderRadius: radius.pill, backgroundColor: palette.border },
  reached: { backgroundColor: palette.accent },
}));
