import type { TFunction } from 'i18next';
import { z } from 'zod';

import { CURRENCIES, PRICE_UPPER_BOUND } from '@/constants/money';
import { MAX_OFFER_NOTE_LENGTH } from '@/constants/requests';
import type { InboxDetail } from '@/types/generated';

import { shiftDate } from '../dates';
import { parsePrice } from '../money';
import { createTextSchema } from './fields';

function createPriceSchema(t: TFunction<'inbox'>) {
  return z
    .string()
    .transform(parsePrice)
    .pipe(
      z
        .string(t('form.priceInvalid'))
        .refine((price) => Number(price) > 0, t('form.priceZero'))
        .refine((price) => Number(price) < PRICE_UPPER_BOUND, t('form.priceTooHigh')),
    );
}

/** An empty `priceMax` means a fixed price. */
export function createOfferSchema(t: TFunction<'inbox'>) {
  const price = createPriceSchema(t);
  return z
    .object({
      currency: z.enum(CURRENCIES),
      priceMin: z.string().trim().min(1, t('form.priceRequired')).pipe(price),
      priceMax: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(price.nullable()),
      inclusionIds: z.array(z.string()),
      daysValid: z.number(),
      note: createTextSchema(
        MAX_OFFER_NOTE_LENGTH,
        t('form.noteTooLong', { limit: MAX_OFFER_NOTE_LENGTH }),
      ),
    })
    .transform((offer) => ({ ...offer, priceMax: offer.priceMax ?? offer.priceMin }))
    .refine(({ priceMin, priceMax }) => Number(priceMin) <= Number(priceMax), {
      path: ['priceMax'],
      message: t('form.priceOrder'),
    });
}

export type OfferFormInput = z.input<ReturnType<typeof createOfferSchema>>;
export type OfferFormOutput = z.output<ReturnType<typeof createOfferSchema>>;

/** The last valid day that the server will store, for the form's preview. */
export function getValidUntil(
  { centreDate, maxValidUntil }: Pick<InboxDetail, 'centreDate' | 'maxValidUntil'>,
  daysValid: number,
): { date: string; isCapped: boolean } {
  const date = shiftDate(centreDate, daysValid);
  return date >= maxValidUntil
    ? { date: maxValidUntil, isCapped: true }
    : { date, isCapped: false };
}
