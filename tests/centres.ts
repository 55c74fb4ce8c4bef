import type { CentreCard, CentreReview, CentreService, ManagedCentre } from '@/types/generated';

const summary = {
  id: 'centre-1',
  name: 'Boğaz Dental',
  city: 'İstanbul',
  district: 'Kadıköy',
  areaIds: ['dental'],
  ratingAvg: 4.75,
  reviewCount: 4,
};

export function createCentreCard(overrides: Partial<CentreCard> = {}): CentreCard {
  return {
    ...summary,
    distanceKm: null,
    coverPhotoUrl: null,
    startingPrice: { serviceName: 'Zirconia crown', amount: '9000.00', currency: 'TRY' },
    nextSlot: { localDate: '2027-03-02', localTime: '09:00', daysAhead: 1 },
    ...overrides,
  };
}

export function createCentreService(overrides: Partial<CentreService> = {}): CentreService {
  return {
    id: 'service-1',
    areaId: 'dental',
    name: 'Zirconia crown',
    priceMin: '9000.00',
    priceMax: '13000.00',
    currency: 'TRY',
    durationMin: 60,
    ...overrides,
  };
}

/** Also serves as a `CentreProfile`, whose fields it includes. */
export function createCentre(overrides: Partial<ManagedCentre> = {}): ManagedCentre {
  return {
    ...summary,
    address: 'Bağdat Caddesi 120',
    lat: 40.9782,
    lng: 29.0431,
    timeZone: 'Europe/Istanbul',
    isListed: true,
    today: '2027-03-01',
    hours: { 1: [{ open: '09:00', close: '18:00' }] },
    closedDates: [],
    openState: {
      isOpen: true,
      changesAt: { localDate: '2027-03-01', localTime: '18:00', daysAhead: 0 },
    },
    ratingCounts: [0, 0, 0, 1, 3],
    replyTimeMinutes: 110,
    photoUrls: [],
    photos: [],
    services: [createCentreService()],
    archivedServices: [],
    staff: [{ id: 'specialist-1', fullName: 'Selin Koç', title: 'Dt.', specialty: 'Endodontics' }],
    missingRequirements: [],
    ...overrides,
  };
}

export function createReview(overrides: Partial<CentreReview> = {}): CentreReview {
  return {
    id: 'review-1',
    rating: 4,
    text: 'Seen on time.',
    month: '2027-02-01',
    reply: null,
    ...overrides,
  };
}
