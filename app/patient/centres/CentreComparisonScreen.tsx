import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CentreAvatar } from '@/components/centres/CentreAvatar';
import { BackHeader, QueryView, Row, Screen, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { maxFontScales } from '@/constants/typography';
import { useCentres } from '@/hooks/useCentres';
import type { ScreenProps } from '@/types/navigation';

import { ComparisonTable } from './ComparisonTable';

export function CentreComparisonScreen({ navigation, route }: ScreenProps<'CentreComparison'>) {
  const { t } = useTranslation('centres');
  const query = useCentres(route.params.centreIds);

  const columnHeadings = query.data && (
    <Row align="flex-start" gap="sm" style={styles.headings}>
      {query.data.map(({ id, name, photoUrls }) => (
        <Touchable
          key={id}
          aria-label={name}
          onPress={() => navigation.navigate('CentreProfile', { centreId: id })}
          style={styles.heading}
        >
          <CentreAvatar name={name} photoUrl={photoUrls[0]} />
          <Text
            variant="metadataStrong"
            color="accent"
            numberOfLines={3}
            maxFontSizeMultiplier={maxFontScales.fixedContainer}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );

  return (
    <Screen header={<BackHeader title={t('compare.title')}>{columnHeadings}</BackHeader>}>
      <QueryView query={query}>{(centres) => <ComparisonTable centres={centres} />}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Aligns with the cells inside the cards.
  headings: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  heading: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
