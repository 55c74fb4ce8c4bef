import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { maxFontScales } from '@/constants/typography';

export interface ComparisonCell {
  value: string;
  detail?: string;
  isRating?: boolean;
  /** The centre has nothing for this row, such as a closed day. */
  isAbsent?: boolean;
}

interface ComparisonRowProps {
  label?: string;
  centreNames: string[];
  /** One list for each centre. */
  columns: ComparisonCell[][];
}

/** The label stands above the cells, so that three columns fit a 360-point screen. */
export function ComparisonRow({ label, centreNames, columns }: ComparisonRowProps) {
  const { t } = useTranslation('centres');
  return (
    <Stack gap={6} style={styles.row}>
      {label ? (
        <Text variant="metadata" color="muted">
          {label}
        </Text>
      ) : null}
      <Row align="flex-start" gap="sm">
        {columns.map((cells, columnIndex) => (
          <Stack key={columnIndex} fill>
            {cells.map(({ value, detail, isRating, isAbsent }, cellIndex) => (
              <Stack
                key={cellIndex}
                accessible
                role="group"
                aria-label={t('compare.cellLabel', {
                  name: centreNames[columnIndex] ?? '',
                  value: detail ? `${value}, ${detail}` : value,
                })}
                gap={0}
              >
                <Row gap="xs">
                  {isRating && <Icon name="star" size={14} color="star" />}
                  <Text
                    variant={isAbsent ? 'metadata' : 'metadataStrong'}
                    color={isAbsent ? 'muted' : 'text'}
                    maxFontSizeMultiplier={maxFontScales.fixedContainer}
                  >
                    {value}
                  </Text>
                </Row>
                {detail ? (
                  <Text
                    variant="caption"
                    color="muted"
                    maxFontSizeMultiplier={maxFontScales.fixedContainer}
                  >
                    {detail}
                  </Text>
                ) : null}
              </Stack>
            ))}
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
