import { createOffer, createTargetCentre } from '@/tests/requests';

import { type CentreOffer, groupOffers, type OfferSort } from './offers';

function createCentreOffer(id: string, overrides: Partial<CentreOffer> = {}): CentreOffer {
  return { ...createOffer({ id }), centre: createTargetCentre(), distanceKm: null, ...overrides };
}

function rankOffers(offers: CentreOffer[], sort: OfferSort = 'price') {
  return groupOffers(offers, sort).flatMap((group) => group.offers);
}

const cheap = createCentreOffer('cheap', {
  priceMin: '9000',
  priceMax: '10000',
  distanceKm: 8,
  centre: createTargetCentre({ ratingAvg: null }),
});
const expensive = createCentreOffer('expensive', {
  priceMin: '10000',
  priceMax: '13000',
  distanceKm: 2,
  createdAt: '2027-01-12T10:00:00Z',
});
const inEuros = createCentreOffer('euros', { priceMin: '300', priceMax: '400', currency: 'EUR' });

test.each([
  ['price', ['cheap', 'expensive']],
  ['rating', ['expensive', 'cheap']],
  ['distance', ['expensive', 'cheap']],
  ['newest', ['expensive', 'cheap']],
] as const)('sorts by %s', (sort, expectedIds) => {
  expect(rankOffers([cheap, expensive], sort).map(({ id }) => id)).toEqual(expectedIds);
});

test('a smaller amount in another currency is not the lowest price', () => {
  const lowest = rankOffers([inEuros, expensive, cheap]).filter(({ isLowest }) => isLowest);
  expect(lowest.map(({ id }) => id)).toEqual(['cheap']);
});

test('groups offers by currency', () => {
  const groups = groupOffers([inEuros, expensive, cheap], 'price');
  expect(groups.map(({ currency, offers }) => [currency, offers.length])).toEqual([
    ['TRY', 2],
    ['EUR', 1],
  ]);
});

test('equal offers get no badge', () => {
  const offers = rankOffers([createCentreOffer('first'), createCentreOffer('second')]);
  expect(offers.filter(({ isLowest, isTopRated }) => isLowest || isTopRated)).toEqual([]);
});

test('a price bar spans its share of the range in its own currency', () => {
  expect(rankOffers([cheap, expensive, inEuros]).map(({ span }) => span)).toEqual([
    { start: 0, end: 0.25 },
    { start: 0.25, end: 1 },
    null,
  ]);
});
