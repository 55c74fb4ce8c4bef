import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import { usePrefetchSlots, useRequestAppointment } from '@/hooks/useBooking';
import { useConsentCheck } from '@/hooks/useConsentCheck';
import { useErrorToast } from '@/hooks/useErrorToast';
import { toApiError } from '@/services/api/errors';
import type { BookingOptions } from '@/types/generated';
import type { RootRoutes } from '@/types/navigation';
import { createNoteSchema } from '@/utils/schemas/appointments';
import type { DatedSlot } from '@/utils/slots';

type BookingStep = 'service' | 'time' | 'summary';

/** A retry repeats `clientId`, so that one choice of slot makes one appointment. */
type SlotChoice = DatedSlot & { clientId: string };

const SLOT_ERROR_CODES = ['slot_taken', 'appointment_overlap'];

export type BookingWizard = ReturnType<typeof useBookingWizard>;

export function useBookingWizard(
  params: RootRoutes['Booking'],
  options: BookingOptions | undefined,
) {
  const { t } = useTranslation('booking');
  const { createUuid } = useDeviceServices();
  const showError = useErrorToast();
  const checkConsent = useConsentCheck();
  const request = useRequestAppointment();
  const noteForm = useForm({
    resolver: zodResolver(createNoteSchema(t)),
    defaultValues: { note: params.note ?? '' },
  });
  const [step, setStep] = useState<BookingStep>(params.serviceId ? 'time' : 'service');
  const [serviceId, setServiceId] = useState(params.serviceId);
  const [slot, setSlot] = useState<SlotChoice | null>(null);
  const [refusal, setRefusal] = useState<{ localDate: string; error: unknown } | null>(null);
  const { offerId, replacesAppointmentId } = params;
  usePrefetchSlots(serviceId, replacesAppointmentId);
  const service = options?.services.find(({ id }) => id === serviceId);
  // The centre can archive the service at any time.
  const needsService = options !== undefined && service === undefined;
  const steps: BookingStep[] =
    replacesAppointmentId && !needsService ? ['time', 'summary'] : ['service', 'time', 'summary'];

  function selectSlot(choice: DatedSlot | null): void {
    setSlot(choice && { ...choice, clientId: createUuid() });
    setRefusal(null);
  }

  function selectService(id: string): void {
    if (id !== serviceId) selectSlot(null);
    setServiceId(id);
  }

  function sendRequest({ note }: { note: string }): void {
    if (!serviceId || !slot || !checkConsent()) return;
    const { clientId, startsAt, localDate } = slot;
    const body = { clientId, serviceId, startsAt, note, offerId, replacesAppointmentId };
    request.mutate(
      { body },
      {
        onError(error) {
          if (!SLOT_ERROR_CODES.includes(toApiError(error).code)) return showError(error);
          setSlot(null);
          setRefusal({ localDate, error });
          setStep('time');
        },
      },
    );
  }

  return {
    steps,
    step: needsService ? 'service' : step,
    setStep,
    service,
    selectService,
    slot,
    selectSlot,
    refusal,
    noteForm,
    replacesAppointmentId,
    submit: noteForm.handleSubmit(sendRequest),
    isSending: request.isPending,
    sentAppointment: request.data,
  };
}
