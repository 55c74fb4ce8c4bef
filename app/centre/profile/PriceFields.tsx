import { Controller, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, FormTextField, IconText, Row, SegmentedControl, Stack } from '@/components/ui';
import { CURRENCY_OPTIONS } from '@/constants/money';
import { useLanguage } from '@/hooks/useLanguage';
import type { ServiceInput } from '@/types/generated';
import { parsePriceRange, PRICING_KINDS, type ServiceFields } from '@/utils/schemas/centres';
import { formatPriceRange } from '@/utils/money';

export function PriceFields({
  form,
}: {
  form: UseFormReturn<ServiceFields, unknown, ServiceInput>;
}) {
  const { t } = useTranslation('centreEditor');
  const language = useLanguage();
  const { control, setFocus } = form;
  const [pricing, minText, maxText, currency] = useWatch({
    control,
    name: ['pricing', 'priceMin', 'priceMax', 'currency'],
  });
  const { priceMin, priceMax } = parsePriceRange({ pricing, priceMin: minText, priceMax: maxText });

  return (
    <>
      <Field label={t('services.price')}>
        <Controller
          control={control}
          name="pricing"
          render={({ field }) => (
            <SegmentedControl
              options={PRICING_KINDS.map((value) => ({
                value,
                label: t(`services.pricing.${value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      {pricing === 'range' && (
        <>
          <Row align="flex-start">
            <Stack fill>
              <FormTextField
                control={control}
                name="priceMin"
                label={t('services.priceMin')}
                inputMode="decimal"
                returnKeyType="next"
                onSubmitEditing={() => setFocus('priceMax')}
              />
            </Stack>
            <Stack fill>
              <FormTextField
                control={control}
                name="priceMax"
                label={t('services.priceMax')}
                placeholder={t('services.priceMaxPlaceholder')}
                inputMode="decimal"
                returnKeyType="done"
              />
            </Stack>
          </Row>
          <Controller
            control={control}
            name="currency"
            render={({ field }) => (
              <SegmentedControl
                options={CURRENCY_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          {priceMin !== null && priceMax !== null && Number(priceMin) <= Number(priceMax) && (
            <IconText
              icon="eye-outline"
              color="secondary"
              text={t('services.pricePreview', {
                price: formatPriceRange(priceMin, priceMax, currency, language),
              })}
            />
          )}
        </>
      )}
    </>
  );
}
