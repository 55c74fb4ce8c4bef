import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet, Badge, type IconName, type SheetAction, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import { useDoseActions } from '@/hooks/useDoses';
import { useLanguage } from '@/hooks/useLanguage';
import type { Dose } from '@/types/health';
import { formatRelativeDay } from '@/utils/dates';
import { getDoseInstant } from '@/utils/doses';

const APPEARANCES = {
  taken: { tone: 'success', icon: 'checkmark' },
  skipped: { tone: 'neutral', icon: 'close' },
  unmarked: { tone: 'warning', icon: 'help-circle-outline' },
  upcoming: { tone: 'neutral', icon: 'alarm-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function DoseChip({ dose, now }: { dose: Dose; now: Date }): ReactElement {
  const { t } = useTranslation('health');
  const { markDose } = useDoseActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const state = dose.status ?? (getDoseInstant(dose) <= now ? 'unmarked' : 'upcoming');
  const day = formatRelativeDay(dose.localDate, useLanguage(), now);
  const subject = { name: dose.medication.name, day, time: dose.time };

  const actions: SheetAction[] = (['taken', 'skipped'] as const).map((status) => ({
    label: t(`doses.${status}`),
    icon: APPEARANCES[status].icon,
    selected: dose.status === status,
    onPress: () => markDose(dose, status),
  }));
  const clearAction: SheetAction = {
    label: t('doses.clear'),
    icon: 'arrow-undo-outline',
    onPress: () => markDose(dose, null),
  };

  return (
    <>
      <Touchable
        haptic
        aria-label={t('doses.label', { ...subject, status: t(`doses.${state}`) })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      >
        <Badge label={dose.time} {...APPEARANCES[state]} />
      </Touchable>
      <ActionSheet
        visible={isSheetOpen}
        title={t('doses.sheetTitle', subject)}
        actions={dose.status ? [...actions, clearAction] : actions}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function DoseChips({ doses, now }: { doses: Dose[]; now: Date }): ReactElement {
  return (
    <View style={styles.chips}>
      {doses.map((dose) => (
        <DoseChip key={`${dose.localDate} ${dose.time}`} dose={dose} now={now} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.xs + spacing.xxs,
  },
  chip: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
