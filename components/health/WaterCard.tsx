import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Divider, Row, Stack, Text, TextLink } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { useHealthRecords } from '@/hooks/useHealthRecords';
import { useCurrentUser } from '@/hooks/useSession';
import { useWaterActions } from '@/hooks/useWater';
import { getDailyTotalMl } from '@/utils/water';

import { WaterAmountSheet } from './WaterAmountSheet';
import { WaterChart } from './WaterChart';
import { WaterEntries } from './WaterEntries';
import { WaterRing } from './WaterRing';

const QUICK_AMOUNTS = [
  { amountMl: 200, variant: 'tonal' },
  { amountMl: 500, variant: 'primary' },
] as const;

function WaterSummary({ totalMl, goalMl }: { totalMl: number; goalMl: number }): ReactElement {
  const { t } = useTranslation('health');
  const { addWater } = useWaterActions();
  return (
    <Stack gap="sm" style={styles.summary}>
      <View>
        <Text variant="metadata" color="muted">
          {t('water.title')}
        </Text>
        <Row wrap gap="xs" align="baseline">
          <Text variant="heading">{t('water.total', { amountMl: totalMl })}</Text>
          <Text variant="metadata" color="secondary">
            {t('water.goal', { amountMl: goalMl })}
          </Text>
        </Row>
      </View>
      <Row wrap gap="sm">
        {QUICK_AMOUNTS.map(({ amountMl, variant }) => (
          <Button
            key={amountMl}
            size="small"
            variant={variant}
            label={`+${amountMl}`}
            accessibilityLabel={t('water.add', { amountMl })}
            onPress={() => addWater(amountMl)}
            style={styles.quickAdd}
          />
        ))}
      </Row>
    </Stack>
  );
}

export function WaterCard({ today }: { today: string }): ReactElement {
  const { t } = useTranslation('health');
  const goalMl = useCurrentUser().waterGoalMl;
  const waterLogs = useHealthRecords('water_log');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [areEntriesShown, setAreEntriesShown] = useState(false);
  const todayLogs = waterLogs.filter(({ localDate }) => localDate === today);
  const totalMl = getDailyTotalMl(waterLogs, today);

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <WaterRing totalMl={totalMl} goalMl={goalMl} />
        <WaterSummary totalMl={totalMl} goalMl={goalMl} />
      </Row>
      <WaterChart waterLogs={waterLogs} goalMl={goalMl} today={today} />
      <View>
        <Divider />
        <Row wrap gap={0} justify="space-between">
          <TextLink
            icon="add"
            label={t('water.otherAmount')}
            onPress={() => setIsSheetOpen(true)}
          />
          {todayLogs.length > 0 && (
            <TextLink
              color="secondary"
              label={t('water.entryCount', { count: todayLogs.length })}
              trailingIcon={areEntriesShown ? 'chevron-up' : 'chevron-down'}
              onPress={() => setAreEntriesShown(!areEntriesShown)}
            />
          )}
        </Row>
        {areEntriesShown && <WaterEntries waterLogs={todayLogs} />}
      </View>
      {isSheetOpen && <WaterAmountSheet onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  summary: { flex: 1 },
  quickAdd: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
