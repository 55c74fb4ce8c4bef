import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Switch, Touchable } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { useHealthRecords } from '@/hooks/useHealthRecords';
import { useMedicationActions } from '@/hooks/useMedications';
import type { MedicationRecord } from '@/types/generated';
import { formatIsoDate } from '@/utils/dates';
import { getDoses, hasEnded } from '@/utils/doses';

import { DoseChips } from './DoseChips';
import { MedicationSummary } from './MedicationSummary';
import { RemindersOffLink } from './RemindersOffLink';

interface MedicationCardProps {
  medication: MedicationRecord;
  now: Date;
  onPress: () => void;
}

export function MedicationCard({ medication, now, onPress }: MedicationCardProps): ReactElement {
  const { t } = useTranslation('health');
  const { saveMedication } = useMedicationActions();
  const today = formatIsoDate(now);
  const doses = getDoses(medication, useHealthRecords('dose_log'), today);
  const isEnded = hasEnded(medication, today);

  return (
    <Card accessibilityLabel={medication.name} style={styles.card}>
      <Row style={styles.header}>
        <Touchable onPress={onPress} style={styles.summary}>
          <MedicationSummary medication={medication} today={today} />
        </Touchable>
        {!isEnded && (
          <Switch
            label={t('medications.active', { name: medication.name })}
            value={medication.active}
            onChange={(active) => saveMedication({ ...medication, active }, medication.id)}
          />
        )}
      </Row>
      <View>
        <DoseChips doses={doses} now={now} />
        {medication.active && !isEnded && <RemindersOffLink />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets supply the rest of the spacing.
  card: { gap: 0, paddingBottom: spacing.sm },
  header: { marginBottom: spacing.xs + spacing.xxs },
  summary: { flex: 1 },
});
