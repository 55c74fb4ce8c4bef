import { CURRENCY_SYMBOLS } from '@/constants/money';
import type { Currency } from '@/types/generated';
import type { Language } from '@/types/i18n';

const CURRENCY_MARK = '(?:[₺€$]|tl|try|eur|euro|usd)';
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY_MARK}\\s*|\\s*${CURRENCY_MARK}$`, 'gi');
const UNGROUPED_AMOUNT = /^(\d+)(?:[.,](\d{1,2}))?$/;
// One group separator throughout, and a decimal separator that differs from it.
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;

function splitAmount(text: string): { digits: string; fraction: string } | null {
  const ungrouped = UNGROUPED_AMOUNT.exec(text);
  if (ungrouped) return { digits: ungrouped[1] ?? '', fraction: ungrouped[2] ?? '' };
  const grouped = GROUPED_AMOUNT.exec(text);
  if (grouped) return { digits: (grouped[1] ?? '').replace(/\D/g, ''), fraction: grouped[3] ?? '' };
  return null;
}

/**
 * Parses a price typed in Turkish or English notation into a decimal string ("1250.50"), or
 * returns null. Prices have at most two decimals, so a separator before three digits is a group
 * separator in either notation.
 */
export function parsePrice(text: string): string | null {
  const amount = splitAmount(text.trim().replace(CURRENCY_AFFIX, ''));
  if (!amount) return null;
  const integer = amount.digits.replace(/^0+(?=\d)/, '');
  return Number(amount.fraction) === 0 ? integer : `${integer}.${amount.fraction.padEnd(2, '0')}`;
}

/**
 * Formats a decimal without a currency symbol, in a form that `parsePrice` reads back. Intl is
 * avoided because Hermes delegates it to the operating system, whose output varies.
 */
export function formatAmount(amount: string | number, language: Language): string {
  const [groupSeparator, decimalSeparator] = language === 'tr' ? ['.', ','] : [',', '.'];
  const [integer = '', fraction] = Number(amount).toFixed(2).split('.');
  const groupedInteger = integer.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return fraction === '00' ? groupedInteger : `${groupedInteger}${decimalSeparator}${fraction}`;
}

/** Formats one price: "₺9,500" in English, "₺9.500" in Turkish. */
export function formatPrice(
  amount: string | number,
  currency: Currency,
  language: Language,
): string {
  return `${CURRENCY_SYMBOLS[currency]}${formatAmount(amount, language)}`;
}

/** Formats a range ("₺9,500 – 12,000"), or one price when both bounds are equal. */
export function formatPriceRange(
  minimum: string | number,
  maximum: string | number,
  currency: Currency,
  language: Language,
): string {
  const formattedMinimum = formatPrice(minimum, currency, language);
  if (Number(minimum) === Number(maximum)) return formattedMinimum;
  return `${formattedMinimum} – ${formatAmount(maximum, language)}`;
}
