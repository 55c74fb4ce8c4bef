import { useTranslation } from 'react-i18next';

import { AreaIcon } from '@/components/areas';
import { Button, Notice, OptionCard, ScrollContent, StepHeading } from '@/components/ui';
import { useAreas } from '@/hooks/useAreas';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import type { BookingOptions } from '@/types/generated';

import { BookingFrame } from './BookingFrame';
import type { BookingWizard } from './useBookingWizard';

interface ServiceStepProps {
  wizard: BookingWizard;
  options: BookingOptions;
}

export function ServiceStep({
  wizard,
  options: { centreName, services, offer },
}: ServiceStepProps) {
  const { t } = useTranslation(['booking', 'common']);
  const { formatMinutes, formatServicePrice } = useCentreFormat();
  const areas = useAreas().data;
  const offeredServices = services.filter(({ areaId }) => areaId === offer?.areaId);
  // An offer prices one area's treatment. All services are listed if the centre has left that area.
  const listedServices = offeredServices.length > 0 ? offeredServices : services;

  const footer = (
    <Button
      label={t('common:continue')}
      trailingIcon="arrow-forward"
      disabled={!wizard.service}
      onPress={() => wizard.setStep('time')}
    />
  );
  return (
    <BookingFrame wizard={wizard} footer={footer}>
      <ScrollContent>
        <StepHeading title={t('service.heading')} description={centreName} />
        {offer && (
          <Notice
            tone="success"
            icon="pricetag"
            title={t('service.offerTitle', { price: formatServicePrice(offer) })}
            message={t('service.offerMessage')}
          />
        )}
        {listedServices.map((service) => (
          <OptionCard
            key={service.id}
            leading={<AreaIcon area={areas?.find(({ id }) => id === service.areaId)} />}
            title={service.name}
            description={
              offer
                ? formatMinutes(service.durationMin)
                : `${formatMinutes(service.durationMin)} · ${formatServicePrice(service)}`
            }
            selected={service === wizard.service}
            onPress={() => wizard.selectService(service.id)}
          />
        ))}
      </ScrollContent>
    </BookingFrame>
  );
}
