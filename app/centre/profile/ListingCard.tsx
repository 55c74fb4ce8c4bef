import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CentreCover } from '@/components/centres/CentreCover';
import { Badge, Button, Card, Notice, RatingSummary, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import type { ManagedCentre } from '@/types/generated';

const COVER_HEIGHT = 140;

/** The centre as it is listed, and what it still lacks to be listed. */
export function ListingCard({ centre }: { centre: ManagedCentre }) {
  const { t } = useTranslation('centreEditor');
  const navigation = useNavigation();
  const openEditor = {
    hours: () => navigation.navigate('CentreHours'),
    service: () => navigation.navigate('CentreServiceForm', {}),
  };

  return (
    <>
      {centre.missingRequirements.length > 0 && (
        <Card>
          <Notice
            tone="warning"
            icon="eye-off"
            title={t('overview.missingTitle')}
            message={t('overview.missingMessage')}
          />
          {centre.missingRequirements.map((requirement) => (
            <Button
              key={requirement}
              variant="tonal"
              size="small"
              trailingIcon="arrow-forward"
              label={t(`overview.missing.${requirement}`)}
              onPress={openEditor[requirement]}
            />
          ))}
        </Card>
      )}
      <Card padded={false} style={styles.card}>
        <CentreCover
          name={centre.name}
          photoUrls={centre.photoUrls.slice(0, 1)}
          height={COVER_HEIGHT}
        />
        <Stack style={styles.details}>
          <Row wrap justify="space-between" gap="sm">
            <Stack gap="xxs" style={styles.name}>
              <Text variant="section">{centre.name}</Text>
              <RatingSummary rating={centre.ratingAvg} reviewCount={centre.reviewCount} />
            </Stack>
            {centre.isListed ? (
              <Badge tone="success" icon="checkmark" label={t('overview.listed')} />
            ) : (
              <Badge tone="warning" label={t('overview.notListed')} />
            )}
          </Row>
          <Button
            variant="tonal"
            size="small"
            icon="eye-outline"
            label={t('overview.preview')}
            onPress={() => navigation.navigate('CentreProfile', { centreId: centre.id })}
          />
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  details: { padding: spacing.lg },
  name: { flexShrink: 1 },
});
