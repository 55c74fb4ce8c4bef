import { isSameDay } from 'date-fns/isSameDay';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { formatRelativeDay } from '@/utils/dates';

import { Text } from './Text';

/** Names the day above the first list item of that day. */
export function DayHeading({ date, previousDate }: { date: string; previousDate?: string }) {
  const language = useLanguage();
  if (previousDate && isSameDay(date, previousDate)) return null;
  return (
    <Text
      role="heading"
      aria-level={2}
      variant="metadataStrong"
      color="muted"
      style={styles.heading}
    >
      {formatRelativeDay(date, language)}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { margin: spacing.xs, marginBottom: spacing.sm },
});
