import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { usePalette } from '@/context/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { WaterLogRecord } from '@/types/generated';
import { formatPattern, formatRelativeDay } from '@/utils/dates';
import { getRecentDates } from '@/utils/doses';
import { getDailyTotalMl } from '@/utils/water';

const CHART_HEIGHT = 68;
const BAR_WIDTH = 22;
const MIN_BAR_HEIGHT = 4;
const PAST_BAR_OPACITY = 0.35;
/** The scale extends past the goal, so that its line stays inside the chart. */
const GOAL_HEADROOM = 1.1;

interface WaterChartProps {
  waterLogs: WaterLogRecord[];
  goalMl: number;
  today: string;
}

export function WaterChart({ waterLogs, goalMl, today }: WaterChartProps): ReactElement {
  const { t } = useTranslation('health');
  const language = useLanguage();
  const palette = usePalette();
  const days = getRecentDates(today).map((date) => ({
    date,
    amountMl: getDailyTotalMl(waterLogs, date),
  }));
  const maxMl = Math.max(goalMl * GOAL_HEADROOM, ...days.map(({ amountMl }) => amountMl));
  const getHeight = (amountMl: number): number =>
    Math.max(MIN_BAR_HEIGHT, (amountMl / maxMl) * CHART_HEIGHT);
  const goalY = CHART_HEIGHT - getHeight(goalMl);

  return (
    <View style={styles.chart}>
      {days.map(({ date, amountMl }) => (
        <View
          key={date}
          accessible
          role="img"
          aria-label={t('water.dayTotal', { day: formatRelativeDay(date, language), amountMl })}
          style={styles.day}
        >
          <Svg width={BAR_WIDTH} height={CHART_HEIGHT}>
            <Rect
              y={CHART_HEIGHT - getHeight(amountMl)}
              width={BAR_WIDTH}
              height={getHeight(amountMl)}
              rx={radius.small}
              fill={amountMl === 0 ? palette.border : palette.water}
              opacity={date === today || amountMl === 0 ? 1 : PAST_BAR_OPACITY}
            />
          </Svg>
          {/* Seven labels share the width, so they keep their size; each day has a spoken label. */}
          <Text
            variant={date === today ? 'tab' : 'caption'}
            color={date === today ? 'text' : 'muted'}
            maxFontSizeMultiplier={1}
            style={styles.label}
          >
            {date === today ? t('today') : formatPattern(date, 'EEE', language)}
          </Text>
        </View>
      ))}
      <View aria-hidden style={styles.goalLine}>
        <Svg width="100%" height={CHART_HEIGHT}>
          <Line x2="100%" y1={goalY} y2={goalY} stroke={palette.outline} strokeDasharray="3 3" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', gap: spacing.sm },
  label: { lineHeight: spacing.lg },
  goalLine: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
