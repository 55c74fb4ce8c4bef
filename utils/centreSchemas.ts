import type { TFunction } from 'i18next';
import { z } from 'zod';

import { SERVICE_DURATION_MINUTES } from '@/constants/centres';
import type { CentreLocation, CentreService, Currency, ServiceInput } from '@/types/generated';
import type { Language } from '@/types/i18n';

import { isPositionInRange, parsePosition } from './geo';
import { formatAmount, parsePrice } from './money';
import { countCodePoints } from './text';

export const PRICING_KINDS = ['range', 'free', 'onRequest'] as const;
const CURRENCIES = ['TRY', 'EUR', 'USD'] as const satisfies Currency[];
/** The server stores ten digits before the decimal separator. */
const PRICE_LIMIT = 1e10;

type Translate = TFunction<'centreEditor'>;

function createTextSchema(t: Translate, minLength: number, maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) >= minLength, t('tooShort', { count: minLength }))
    .refine((text) => countCodePoints(text) <= maxLength, t('tooLong', { count: maxLength }));
}

export function createStaffSchema(t: Translate) {
  return z.object({
    fullName: createTextSchema(t, 2, 80),
    title: createTextSchema(t, 0, 30),
    specialty: createTextSchema(t, 2, 80),
  });
}

export function createLocationSchema(t: Translate) {
  return z
    .object({
      address: createTextSchema(t, 5, 200),
      district: createTextSchema(t, 0, 60),
      city: z.string(),
      coordinates: z.string().transform((text, context) => {
        const position = parsePosition(text);
        if (position && isPositionInRange(position)) return position;
        context.addIssue(
          t(position ? 'location.coordinatesOutOfRange' : 'location.coordinatesInvalid'),
        );
        return z.NEVER;
      }),
    })
    .transform(({ coordinates, ...address }): CentreLocation => ({ ...address, ...coordinates }));
}

const priceFields = z.object({
  pricing: z.enum(PRICING_KINDS),
  priceMin: z.string(),
  priceMax: z.string(),
});

/** An empty maximum means a fixed price. A bound that cannot be parsed is null. */
export function parsePriceRange({ pricing, priceMin, priceMax }: z.infer<typeof priceFields>) {
  if (pricing === 'free') return { priceMin: '0', priceMax: '0' };
  if (pricing === 'onRequest') return { priceMin: null, priceMax: null };
  return { priceMin: parsePrice(priceMin), priceMax: parsePrice(priceMax.trim() || priceMin) };
}

function findPriceProblem(fields: z.infer<typeof priceFields>) {
  if (fields.pricing !== 'range') return null;
  const range = parsePriceRange(fields);
  for (const field of ['priceMin', 'priceMax'] as const) {
    if (range[field] === null) return { field, problem: 'priceInvalid' } as const;
    if (Number(range[field]) >= PRICE_LIMIT) return { field, problem: 'priceTooHigh' } as const;
  }
  const isOrdered = Number(range.priceMin) <= Number(range.priceMax);
  return isOrdered ? null : ({ field: 'priceMax', problem: 'priceOrder' } as const);
}

export function createServiceSchema(t: Translate) {
  const { min, max } = SERVICE_DURATION_MINUTES;
  const isDuration = (text: string) =>
    /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return priceFields
    .extend({
      name: createTextSchema(t, 2, 100),
      areaId: z.string(),
      duration: z.string().trim().refine(isDuration, t('services.durationInvalid', { min, max })),
      currency: z.enum(CURRENCIES),
    })
    .superRefine((fields, context) => {
      const issue = findPriceProblem(fields);
      if (!issue) return;
      const message = t(`services.${issue.problem}`);
      context.addIssue({ code: 'custom', path: [issue.field], message });
    })
    .transform(({ name, areaId, currency, duration, ...prices }): ServiceInput => ({
      name,
      areaId,
      currency,
      durationMin: Number(duration),
      ...parsePriceRange(prices),
    }));
}

export type ServiceFields = z.input<ReturnType<typeof createServiceSchema>>;

export function toServiceFields(service: CentreService, language: Language): ServiceFields {
  const { name, areaId, currency, priceMin, priceMax } = service;
  const fields = {
    name,
    areaId,
    currency,
    duration: String(service.durationMin),
    priceMin: '',
    priceMax: '',
  };
  if (priceMin === null) return { ...fields, pricing: 'onRequest' };
  if (Number(priceMax ?? priceMin) === 0) return { ...fields, pricing: 'free' };
  return {
    ...fields,
    pricing: 'range',
    priceMin: formatAmount(priceMin, language),
    priceMax: priceMax === null || priceMax === priceMin ? '' : formatAmount(priceMax, language),
  };
}
