import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName, Row, Stack, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { Slot } from '@/types/generated';
import { type DayPeriod, groupSlotsByPeriod } from '@/utils/slots';

const PERIOD_ICONS: Record<DayPeriod, IconName> = {
  night: 'moon-outline',
  morning: 'sunny-outline',
  afternoon: 'partly-sunny-outline',
  evening: 'cloudy-night-outline',
};

interface SlotGridProps {
  slots: Slot[];
  selectedStart: string | undefined;
  onSelect: (slot: Slot) => void;
}

export function SlotGrid({ slots, selectedStart, onSelect }: SlotGridProps) {
  const { t } = useTranslation('booking');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return groupSlotsByPeriod(slots).map((group) => (
    <Stack key={group.period} gap="sm" style={styles.group}>
      <Row gap="sm">
        <Icon name={PERIOD_ICONS[group.period]} size={18} color="secondary" />
        <Text variant="cardTitle" color="secondary">
          {t(`time.${group.period}`)}
        </Text>
      </Row>
      <Row
        wrap
        role="radiogroup"
        aria-label={t(`time.${group.period}`)}
        gap={0}
        style={styles.grid}
      >
        {group.slots.map((slot) => {
          const selected = slot.startsAt === selectedStart;
          return (
            <View key={slot.startsAt} style={[styles.cell, hasLargeText && styles.wideCell]}>
              <Touchable
                haptic
                role="radio"
                aria-checked={selected}
                onPress={() => onSelect(slot)}
                style={[styles.slot, selected && styles.selected]}
              >
                <Text variant="cardTitle" color={selected ? 'onAccent' : 'text'}>
                  {slot.localTime}
                </Text>
              </Touchable>
            </View>
          );
        })}
      </Row>
    </Stack>
  ));
}

const useStyles = createStyleHook((palette) => ({
  group: { marginTop: spacing.sm },
  grid: { margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  wideCell: { width: '33.33%' },
  slot: {
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
