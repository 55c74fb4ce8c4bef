import type {
  AttachmentSummary,
  InboxDetail,
  OfferDetail,
  RequestDetail,
  TargetCentre,
} from '@/types/generated';

export const COMPLAINT = 'My back tooth aches when I drink something cold.';

export function createAttachment(overrides: Partial<AttachmentSummary> = {}): AttachmentSummary {
  return {
    id: 'attachment-1',
    kind: 'image',
    fileName: 'tooth.jpg',
    mime: 'image/jpeg',
    sizeBytes: 2048,
    durationSec: null,
    ...overrides,
  };
}

export function createTargetCentre(overrides: Partial<TargetCentre> = {}): TargetCentre {
  return {
    id: 'centre-1',
    name: 'Boğaz Dental',
    city: 'İstanbul',
    district: 'Kadıköy',
    lat: 40.99,
    lng: 29.03,
    ratingAvg: 4.8,
    reviewCount: 126,
    status: 'offered',
    seenAt: '2027-01-11T09:00:00Z',
    revokedAt: null,
    ...overrides,
  };
}

export function createOffer(overrides: Partial<OfferDetail> = {}): OfferDetail {
  return {
    id: 'offer-1',
    requestId: 'request-1',
    centreId: 'centre-1',
    priceMin: '9500.00',
    priceMax: '12000.00',
    currency: 'TRY',
    validUntil: '2027-01-21',
    note: 'Two visits.',
    inclusionIds: ['imaging'],
    status: 'active',
    createdAt: '2027-01-11T10:00:00Z',
    allowedActions: ['accept'],
    ...overrides,
  };
}

export function createRequestDetail(overrides: Partial<RequestDetail> = {}): RequestDetail {
  return {
    id: 'request-1',
    complaint: COMPLAINT,
    areaId: 'dental',
    status: 'offered',
    createdAt: '2027-01-11T08:00:00Z',
    expiresAt: '2027-01-25T08:00:00Z',
    centreCount: 1,
    offerCount: 1,
    suggestedAreas: [],
    attachments: [],
    centres: [createTargetCentre()],
    offers: [createOffer()],
    allowedActions: ['add_centres', 'cancel'],
    ...overrides,
  };
}

export function createInboxDetail(overrides: Partial<InboxDetail> = {}): InboxDetail {
  return {
    id: 'request-1',
    areaId: 'dental',
    status: 'sent',
    offerStatus: null,
    createdAt: '2027-01-11T08:00:00Z',
    expiresAt: '2027-01-25T08:00:00Z',
    seenAt: null,
    hasAccess: true,
    patientId: 'patient-1',
    patientName: 'Elif Yılmaz',
    patientAge: 34,
    patientCity: 'İstanbul',
    complaint: COMPLAINT,
    attachmentCount: 0,
    attachments: [],
    offer: null,
    centreDate: '2027-01-11',
    maxValidUntil: '2027-01-25',
    allowedActions: ['send_offer', 'decline'],
    ...overrides,
  };
}
