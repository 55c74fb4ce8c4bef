import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useWaterActions } from '@/hooks/useWater';
import type { WaterLogRecord } from '@/types/generated';
import { formatTime } from '@/utils/dates';

function WaterEntry({ waterLog }: { waterLog: WaterLogRecord }): ReactElement {
  const { t } = useTranslation('health');
  const { removeWater } = useWaterActions();
  const { amountMl } = waterLog;
  const time = formatTime(waterLog.loggedAt, useLanguage());
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        accessibilityHint={t('water.removeHint')}
        onLongPress={() => removeWater(waterLog)}
        style={styles.entry}
      >
        <Icon name="water" size={16} color="water" />
        <Text variant="cardTitle" style={styles.amount}>
          {t('water.amount', { amountMl })}
        </Text>
        <Text variant="metadata" color="muted">
          {time}
        </Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        color="muted"
        label={t('water.remove', { amountMl, time })}
        onPress={() => removeWater(waterLog)}
      />
    </Row>
  );
}

export function WaterEntries({ waterLogs }: { waterLogs: WaterLogRecord[] }): ReactElement {
  const newestFirst = [...waterLogs].sort(
    (a, b) => Date.parse(b.loggedAt) - Date.parse(a.loggedAt),
  );
  return (
    <View>
      {newestFirst.map((waterLog) => (
        <WaterEntry key={waterLog.id} waterLog={waterLog} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the button's icon, rather than its touch target, with the card's content.
  row: { marginRight: -spacing.md },
  entry: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  amount: { flex: 1 },
});
