import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { DayTile } from '@/components/appointments/DayTile';
import { sizes, spacing } from '@/constants/dimensions';
import type { SlotDay } from '@/types/generated';

import { type DayPickerProps, describeAvailability } from './dayAvailability';

/** At the common phone widths, the last tile in view is cut off and so invites a swipe. */
const TILE_WIDTH = 56;
const TILE_STRIDE = TILE_WIDTH + spacing.sm;

export function DateStrip({ days, selectedDate, onSelect }: DayPickerProps) {
  const { t } = useTranslation('booking');
  const listRef = useRef<FlatList<SlotDay>>(null);
  // The day before the selected one stays in view, to show that the strip scrolls both ways.
  const firstIndex = Math.max(0, days.findIndex((day) => day.localDate === selectedDate) - 1);
  useEffect(() => listRef.current?.scrollToIndex({ index: firstIndex }), [firstIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={t('time.days')}
      data={days}
      extraData={selectedDate}
      keyExtractor={(day) => day.localDate}
      getItemLayout={(_, index) => ({ index, length: TILE_STRIDE, offset: index * TILE_STRIDE })}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: day }) => (
        <DayTile
          date={day.localDate}
          caption={describeAvailability(t, day)}
          captionColor={day.slots.length > 0 ? 'success' : 'muted'}
          description={describeAvailability(t, day)}
          selected={day.localDate === selectedDate}
          muted={day.slots.length === 0}
          onPress={() => onSelect(day.localDate)}
          style={styles.tile}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -sizes.gutter },
  content: { paddingLeft: sizes.gutter, paddingRight: sizes.gutter - spacing.sm },
  tile: { width: TILE_WIDTH, marginRight: spacing.sm },
});
