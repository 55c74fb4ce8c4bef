import type { Currency } from '@/types/generated';

/** In display order. */
export const CURRENCIES = ['TRY', 'EUR', 'USD'] as const satisfies Currency[];
export const DEFAULT_CURRENCY: Currency = 'TRY';
export const CURRENCY_SYMBOLS: Record<Currency, string> = { TRY: '₺', EUR: '€', USD: '$' };
export const CURRENCY_OPTIONS = CURRENCIES.map((value) => ({
  value,
  label: `${CURRENCY_SYMBOLS[value]} ${value}`,
}));
/** Exclusive. The server stores ten digits before the decimal separator. */
export const PRICE_UPPER_BOUND = 1e10;
