import { StyleSheet } from 'react-native';

import { Icon, ListGroup, ListRow, Row, Text } from '@/components/ui';
import { useAreas, useLocalizedName } from '@/hooks/useAreas';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { CentreService } from '@/types/generated';

interface ServiceGroupsProps {
  services: CentreService[];
  showsChevrons?: boolean;
  onPress?: (service: CentreService) => void;
}

/** A price list, with one titled group for each area when there are several. */
export function ServiceGroups({ services, showsChevrons, onPress }: ServiceGroupsProps) {
  const { formatMinutes, formatServicePrice } = useCentreFormat();
  const { data: areas } = useAreas();
  const getName = useLocalizedName();
  const hasLargeText = useHasLargeText();
  const areaIds = [...new Set(services.map((service) => service.areaId))];

  return areaIds.map((areaId) => (
    <ListGroup
      key={areaId}
      title={areaIds.length > 1 ? getName(areas?.find(({ id }) => id === areaId)) : undefined}
    >
      {services
        .filter((service) => service.areaId === areaId)
        .map((service) => (
          <ListRow
            key={service.id}
            title={service.name}
            description={formatMinutes(service.durationMin)}
            value={hasLargeText ? formatServicePrice(service) : undefined}
            trailing={
              <Row gap="xs" style={styles.price}>
                {!hasLargeText && (
                  <Text variant="metadataStrong" align="right">
                    {formatServicePrice(service)}
                  </Text>
                )}
                {showsChevrons && <Icon name="chevron-forward" size={18} color="outline" />}
              </Row>
            }
            onPress={onPress && (() => onPress(service))}
          />
        ))}
    </ListGroup>
  ));
}

const styles = StyleSheet.create({
  price: { maxWidth: '55%' },
});
