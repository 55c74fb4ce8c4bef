import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Chip,
  ChipGroup,
  Divider,
  Field,
  FormTextField,
  Row,
  SegmentedControl,
  Stack,
  Text,
} from '@/components/ui';
import { CURRENCY_OPTIONS } from '@/constants/money';
import { useArea, useLocalizedName } from '@/hooks/useAreas';
import { useLanguage } from '@/hooks/useLanguage';
import type { InboxDetail } from '@/types/generated';
import { formatWeekdayDate } from '@/utils/dates';
import { formatPriceRange, parsePrice } from '@/utils/money';
import { getValidUntil, type OfferFormInput, type OfferFormOutput } from '@/utils/schemas/offers';

const DAYS_VALID_OPTIONS = [3, 7, 10, 14];

interface FieldProps {
  control: Control<OfferFormInput, unknown, OfferFormOutput>;
}

export function PriceFields({ control }: FieldProps) {
  const { t } = useTranslation('inbox');
  const { field: currency } = useController({ control, name: 'currency' });
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="cardTitle">
        {t('form.priceTitle')}
      </Text>
      <SegmentedControl
        options={CURRENCY_OPTIONS}
        value={currency.value}
        onChange={currency.onChange}
      />
      <Row align="flex-start">
        {(['priceMin', 'priceMax'] as const).map((name) => (
          <Stack key={name} fill>
            <FormTextField
              control={control}
              name={name}
              label={t(`form.${name}`)}
              inputMode="decimal"
            />
          </Stack>
        ))}
      </Row>
      <Divider />
      <PricePreview control={control} />
    </Card>
  );
}

/** Echoes the parsed amounts, so that "45.000" is never sent as a price that was not meant. */
function PricePreview({ control }: FieldProps) {
  const { t } = useTranslation('inbox');
  const language = useLanguage();
  const [minText, maxText, currency] = useWatch({
    control,
    name: ['priceMin', 'priceMax', 'currency'],
  });
  const minimum = parsePrice(minText);
  const maximum = maxText.trim() ? parsePrice(maxText) : minimum;
  return (
    <Stack aria-live="polite" gap={0}>
      <Text variant="metadata" color="muted">
        {t(minimum && maximum ? 'form.preview' : 'form.previewHint')}
      </Text>
      <Text variant="price" color={minimum && maximum ? 'text' : 'muted'}>
        {minimum && maximum ? formatPriceRange(minimum, maximum, currency, language) : '–'}
      </Text>
    </Stack>
  );
}

export function InclusionsField({ control, areaId }: FieldProps & { areaId: string }) {
  const { t } = useTranslation('inbox');
  const getName = useLocalizedName();
  const inclusions = useArea(areaId)?.inclusions ?? [];
  const { value: selectedIds, onChange } = useController({ control, name: 'inclusionIds' }).field;
  if (inclusions.length === 0) return null;
  return (
    <Field label={t('form.inclusions')}>
      <ChipGroup>
        {inclusions.map((inclusion) => {
          const isSelected = selectedIds.includes(inclusion.id);
          const otherIds = selectedIds.filter((id) => id !== inclusion.id);
          return (
            <Chip
              key={inclusion.id}
              label={getName(inclusion)}
              icon={isSelected ? 'checkmark' : 'add'}
              selected={isSelected}
              onPress={() => onChange(isSelected ? otherIds : [...otherIds, inclusion.id])}
            />
          );
        })}
      </ChipGroup>
    </Field>
  );
}

export function ValidityField({ control, request }: FieldProps & { request: InboxDetail }) {
  const { t } = useTranslation('inbox');
  const language = useLanguage();
  const { field } = useController({ control, name: 'daysValid' });
  const { date, isCapped } = getValidUntil(request, field.value);
  return (
    <Field
      label={t('form.validity')}
      hint={t(isCapped ? 'form.validUntilCapped' : 'form.validUntil', {
        date: formatWeekdayDate(date, language),
      })}
    >
      <ChipGroup>
        {DAYS_VALID_OPTIONS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={t('form.dayCount', { count })}
            selected={count === field.value}
            onPress={() => field.onChange(count)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
