import { formatAmount, formatPrice, formatPriceRange, parsePrice } from './money';

describe('parsePrice', () => {
  test.each([
    ['45.000', '45000'],
    ['45,000', '45000'],
    ['1.250,50', '1250.50'],
    ['1,250.50', '1250.50'],
    ['1 250,5', '1250.50'],
    ['1.250.000', '1250000'],
    ['12,5', '12.50'],
    ['900,00', '900'],
    ['0900', '900'],
    ['0', '0'],
  ])('reads the separators in %s', (text, expected) => {
    expect(parsePrice(text)).toBe(expected);
  });

  test.each(['₺ 900', '900₺', ' 900 TL ', '€900', '900 euro', '$900'])(
    'ignores the currency mark in "%s"',
    (text) => {
      expect(parsePrice(text)).toBe('900');
    },
  );

  test.each([
    '',
    '1,2,3',
    '1.250.50',
    '1,250.000',
    '0,500',
    '1250.500',
    '-5',
    '900-1200',
    '45 bin',
  ])('rejects "%s"', (text) => {
    expect(parsePrice(text)).toBeNull();
  });

  test.each(['tr', 'en'] as const)('reads back an amount formatted in %s', (language) => {
    expect(parsePrice(formatAmount('1234567.05', language))).toBe('1234567.05');
  });
});

describe('formatPrice', () => {
  test.each([
    ['9500.00', 'TRY', 'en', '₺9,500'],
    ['9500.00', 'TRY', 'tr', '₺9.500'],
    ['1250.5', 'EUR', 'tr', '€1.250,50'],
    ['900', 'USD', 'en', '$900'],
  ] as const)('formats %s %s in %s', (amount, currency, language, expected) => {
    expect(formatPrice(amount, currency, language)).toBe(expected);
  });
});

describe('formatPriceRange', () => {
  test('shows the currency symbol once', () => {
    expect(formatPriceRange('9500', '12000', 'TRY', 'en')).toBe('₺9,500 – 12,000');
  });

  test('collapses equal bounds into one price', () => {
    expect(formatPriceRange('900', '900.00', 'EUR', 'tr')).toBe('€900');
  });
});
