import type { TFunction } from 'i18next';
import { z } from 'zod';

import {
  CENTRE_TEXT_LENGTHS,
  MAX_REPLY_LENGTH,
  SERVICE_DURATION_MINUTES,
} from '@/constants/centres';
import { CURRENCIES, PRICE_UPPER_BOUND } from '@/constants/money';
import type { CentreLocation, CentreService, ServiceInput } from '@/types/generated';
import type { Language } from '@/types/i18n';

import { isPositionInRange, parsePosition } from '../geo';
import { formatAmount, parsePrice } from '../money';
import { countCodePoints } from '../text';
import { createTextSchema } from './fields';

export const PRICING_KINDS = ['range', 'free', 'onRequest'] as const;

type Translate = TFunction<'centreEditor'>;

function createBoundedText(t: Translate, { min, max }: { min: number; max: number }) {
  return createTextSchema(max, t('tooLong', { count: max })).refine(
    (text) => countCodePoints(text) >= min,
    t('tooShort', { count: min }),
  );
}

export function createStaffSchema(t: Translate) {
  return z.object({
    fullName: createBoundedText(t, CENTRE_TEXT_LENGTHS.fullName),
    title: createBoundedText(t, CENTRE_TEXT_LENGTHS.title),
    specialty: createBoundedText(t, CENTRE_TEXT_LENGTHS.specialty),
  });
}

export function createLocationSchema(t: Translate) {
  return z
    .object({
      address: createBoundedText(t, CENTRE_TEXT_LENGTHS.address),
      district: createBoundedText(t, CENTRE_TEXT_LENGTHS.district),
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
    if (Number(range[field]) >= PRICE_UPPER_BOUND)
      return { field, problem: 'priceTooHigh' } as const;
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
      name: createBoundedText(t, CENTRE_TEXT_LENGTHS.serviceName),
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

export function createReplySchema(t: TFunction<'centres'>) {
  const tooLongMessage = t('reviews.replyTooLong', { count: MAX_REPLY_LENGTH });
  return z.object({
    text: createTextSchema(MAX_REPLY_LENGTH, tooLongMessage).min(1, t('reviews.replyRequired')),
  });
}
