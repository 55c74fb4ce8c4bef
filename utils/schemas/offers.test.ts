import { i18n } from '@/services/i18n';

import { createOfferSchema, getValidUntil } from './offers';

function parseOffer(priceMin: string, priceMax: string) {
  const offer = { priceMin, priceMax, currency: 'TRY', inclusionIds: [], daysValid: 7, note: '' };
  return createOfferSchema(i18n.getFixedT('en', 'inbox')).safeParse(offer);
}

test('reads Turkish and English amounts', () => {
  expect(parseOffer('1.250,50', '45,000').data).toMatchObject({
    priceMin: '1250.50',
    priceMax: '45000',
  });
});

test('an empty maximum makes a fixed price', () => {
  expect(parseOffer('₺ 900', ' ').data).toMatchObject({ priceMin: '900', priceMax: '900' });
});

test.each([
  ['', '', 'priceMin', 'Enter a price.'],
  ['1,2,3', '', 'priceMin', 'Enter an amount such as 12,500.'],
  ['0', '', 'priceMin', 'The price must be more than zero.'],
  ['10', '10000000000', 'priceMax', 'That amount is too high.'],
  ['10000', '9000', 'priceMax', 'This can’t be less than the first price.'],
])('refuses "%s" to "%s" beside %s', (priceMin, priceMax, field, message) => {
  expect(parseOffer(priceMin, priceMax).error?.issues).toMatchObject([{ path: [field], message }]);
});

test.each([
  [3, { date: '2027-01-14', isCapped: false }],
  [14, { date: '2027-01-16', isCapped: true }],
])('%d days of validity end no later than the request', (daysValid, expected) => {
  const request = { centreDate: '2027-01-11', maxValidUntil: '2027-01-16' };
  expect(getValidUntil(request, daysValid)).toEqual(expected);
});
