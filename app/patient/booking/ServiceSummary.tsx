import { useTranslation } from 'react-i18next';

import { AreaIcon } from '@/components/areas';
import { ListRow } from '@/components/ui';
import { useArea } from '@/hooks/useAreas';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import type { BookableService, BookingOptions } from '@/types/generated';

export interface ServiceSummaryProps {
  options: BookingOptions;
  service: BookableService;
}

export function ServiceSummary({ options: { centreName, offer }, service }: ServiceSummaryProps) {
  const { t } = useTranslation('booking');
  const { formatMinutes, formatServicePrice } = useCentreFormat();
  const area = useArea(service.areaId);
  const price = offer
    ? t('offerPrice', { price: formatServicePrice(offer) })
    : formatServicePrice(service);
  return (
    <ListRow
      leading={<AreaIcon area={area} />}
      title={`${service.name} · ${formatMinutes(service.durationMin)}`}
      description={`${centreName} · ${price}`}
    />
  );
}
