import type { User } from '@/types/session';

export function createPatient(overrides: Partial<User> = {}): User {
  return {
    id: 'patient-1',
    email: 'patient@esen.test',
    role: 'patient',
    displayName: 'Elif Yılmaz',
    birthYear: 1992,
    city: 'İstanbul',
    language: 'en',
    consentAt: '2027-01-01T09:00:00Z',
    centreId: null,
    centreName: null,
    waterGoalMl: 2000,
    marketplaceNotificationsEnabled: true,
    medicationRemindersEnabled: true,
    reminderDrugNamesEnabled: false,
    createdAt: '2027-01-01T09:00:00Z',
    ...overrides,
  };
}

export function createStaff(overrides: Partial<User> = {}): User {
  return createPatient({
    id: 'staff-1',
    email: 'staff@esen.test',
    role: 'centre_staff',
    displayName: 'Derya Aksoy',
    birthYear: null,
    consentAt: null,
    centreId: 'centre-1',
    centreName: 'Boğaz Dental',
    ...overrides,
  });
}
