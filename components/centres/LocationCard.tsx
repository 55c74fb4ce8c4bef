import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { showToast } from '@/context/toast';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import type { CentreProfile } from '@/types/generated';

interface LocationCardProps {
  centre: Pick<CentreProfile, 'name' | 'address' | 'district' | 'city' | 'lat' | 'lng'>;
}

/** The address and directions, under a map in builds that have a Google Maps key. */
export function LocationCard({ centre }: LocationCardProps) {
  const { t } = useTranslation('centres');
  const { MapPreview, links } = useDeviceServices();
  const { formatLocality } = useCentreFormat();
  const coordinates = { latitude: centre.lat, longitude: centre.lng };

  function openDirections() {
    links
      .openDirections(coordinates)
      .catch(() => showToast(t('location.directionsFailed'), { tone: 'error' }));
  }

  return (
    <Card padded={false} style={styles.card}>
      {MapPreview && (
        <View style={styles.map}>
          <MapPreview
            {...coordinates}
            accessibilityLabel={t('location.map', { name: centre.name })}
          />
        </View>
      )}
      <Stack style={styles.details}>
        <Row>
          <IconTile icon="location-outline" />
          <Stack fill gap={0}>
            <Text variant="cardTitle">{centre.address}</Text>
            <Text variant="metadata" color="muted">
              {formatLocality(centre)}
            </Text>
          </Stack>
        </Row>
        <Button
          variant="tonal"
          size="small"
          icon="navigate-outline"
          label={t('location.directions')}
          onPress={openDirections}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  map: { height: 150 },
  details: { padding: spacing.lg },
});
