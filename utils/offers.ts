import { CURRENCIES } from '@/constants/money';
import type { Currency, OfferDetail, RequestDetail, TargetCentre } from '@/types/generated';

export type OfferSort = 'price' | 'rating' | 'distance' | 'newest';

export interface CentreOffer extends OfferDetail {
  centre: TargetCentre;
  /** Null without the patient's location. */
  distanceKm: number | null;
}

export interface RankedOffer extends CentreOffer {
  isLowest: boolean;
  isTopRated: boolean;
  /** The price range as fractions of its group's range. Null when the group has one offer or price. */
  span: { start: number; end: number } | null;
}

export interface OfferGroup {
  currency: Currency;
  offers: RankedOffer[];
}

type Comparator = (first: CentreOffer, second: CentreOffer) => number;

const COMPARATORS: Record<OfferSort, Comparator> = {
  price: (first, second) =>
    Number(first.priceMin) - Number(second.priceMin) ||
    Number(first.priceMax) - Number(second.priceMax),
  rating: (first, second) => (second.centre.ratingAvg ?? 0) - (first.centre.ratingAvg ?? 0),
  distance: (first, second) => (first.distanceKm ?? 0) - (second.distanceKm ?? 0),
  newest: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
};

export function joinCentres(
  { offers, centres }: Pick<RequestDetail, 'offers' | 'centres'>,
  getDistanceKm: (centre: TargetCentre) => number | null,
): CentreOffer[] {
  return offers.flatMap((offer) => {
    const centre = centres.find(({ id }) => id === offer.centreId);
    return centre ? [{ ...offer, centre, distanceKm: getDistanceKm(centre) }] : [];
  });
}

/** The offer that sorts strictly before every other. Undefined for a single offer or a tie. */
function findBestOffer(offers: CentreOffer[], compare: Comparator): CentreOffer | undefined {
  const [first, second] = [...offers].sort(compare);
  return first && second && compare(first, second) < 0 ? first : undefined;
}

function getSpan(offer: CentreOffer, group: CentreOffer[]): RankedOffer['span'] {
  const minimum = Math.min(...group.map(({ priceMin }) => Number(priceMin)));
  const range = Math.max(...group.map(({ priceMax }) => Number(priceMax))) - minimum;
  if (group.length < 2 || range === 0) return null;
  return {
    start: (Number(offer.priceMin) - minimum) / range,
    end: (Number(offer.priceMax) - minimum) / range,
  };
}

/** Groups offers by currency, because a price is compared only with prices in the same one. */
export function groupOffers(offers: CentreOffer[], sort: OfferSort): OfferGroup[] {
  const topRated = findBestOffer(offers, COMPARATORS.rating);
  return CURRENCIES.map((currency) => {
    const group = offers.filter((offer) => offer.currency === currency).sort(COMPARATORS[sort]);
    const lowest = findBestOffer(group, COMPARATORS.price);
    return {
      currency,
      offers: group.map((offer) => ({
        ...offer,
        isLowest: offer === lowest,
        isTopRated: offer === topRated,
        span: getSpan(offer, group),
      })),
    };
  }).filter((group) => group.offers.length > 0);
}
