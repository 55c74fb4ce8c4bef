import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, PermissionNotice } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { formatPosition } from '@/utils/geo';

export function CurrentLocationButton({ onLocated }: { onLocated: (coordinates: string) => void }) {
  const { t } = useTranslation('centreEditor');
  const { location } = useDeviceServices();
  const {
    mutate: readPosition,
    isPending,
    data: outcome,
  } = useMutation({
    async mutationFn() {
      if ((await location.requestPermission()) !== 'granted') return 'denied';
      const coordinates = await location.getPreciseCoordinates();
      if (!coordinates) return 'imprecise';
      onLocated(formatPosition({ lat: coordinates.latitude, lng: coordinates.longitude }));
      return 'located';
    },
  });

  return (
    <>
      <Button
        variant="tonal"
        size="small"
        icon="locate-outline"
        label={t('location.useCurrent')}
        loading={isPending}
        onPress={readPosition}
      />
      {(outcome === 'denied' || outcome === 'imprecise') && (
        <PermissionNotice message={t(`location.${outcome}`)} />
      )}
    </>
  );
}
