import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DEFAULT_CURRENCY } from '@/constants/money';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { showToast } from '@/context/toast';
import type { InboxDetail } from '@/types/generated';
import { formatAmount } from '@/utils/money';
import { createOfferSchema } from '@/utils/schemas/offers';

import { useSendOffer } from './useInbox';
import { useLanguage } from './useLanguage';

const DEFAULT_DAYS_VALID = 7;

/** Starts from the centre's withdrawn or expired offer, if it has one. */
export function useOfferForm({ id: requestId, offer }: InboxDetail) {
  const { t } = useTranslation('inbox');
  const language = useLanguage();
  const [clientId] = useState(useDeviceServices().createUuid);
  const sending = useSendOffer(requestId, () =>
    showToast(t('form.sentToast'), { tone: 'success' }),
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createOfferSchema(t)),
    mode: 'onTouched',
    defaultValues: {
      currency: offer?.currency ?? DEFAULT_CURRENCY,
      priceMin: offer ? formatAmount(offer.priceMin, language) : '',
      priceMax: offer ? formatAmount(offer.priceMax, language) : '',
      inclusionIds: offer?.inclusionIds ?? [],
      daysValid: DEFAULT_DAYS_VALID,
      note: offer?.note ?? '',
    },
  });

  return {
    control,
    isDirty: formState.isDirty,
    isSending: sending.isPending,
    isSent: sending.isSuccess,
    submit: handleSubmit((values) =>
      sending.mutate({ path: { request_id: requestId }, body: { ...values, clientId } }),
    ),
  };
}
