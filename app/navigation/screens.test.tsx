import { screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { AccountScope } from '@/app/AccountScope';
import { pageOf, stubApi } from '@/tests/api';
import { createAppointment } from '@/tests/appointments';
import { dentalArea } from '@/tests/areas';
import { createArticle } from '@/tests/articles';
import { createCentre, createCentreCard, createCentreService, createReview } from '@/tests/centres';
import { createFakeDeviceServices } from '@/tests/fakeDeviceServices';
import { createMedication, storeHealthRecords } from '@/tests/health';
import { createThread, createThreadMessage } from '@/tests/messages';
import { renderScreen } from '@/tests/render';
import { COMPLAINT, createInboxDetail, createRequestDetail } from '@/tests/requests';
import { createPatient, createStaff } from '@/tests/users';
import type { RootRoutes, ScreenProps, TabName } from '@/types/navigation';
import type { SessionStage, User } from '@/types/session';

import { screensByStage } from './screens';
import { centreTabs, patientTabs } from './tabs';

const USERS: Record<SessionStage, User | null> = {
  signedOut: null,
  setup: createPatient({ role: null }),
  patient: createPatient(),
  centre: createStaff(),
};

/** Every screen reads the parameters that it needs from this one object. */
const PARAMS = {
  appointmentId: 'appointment-1',
  articleId: 'article-1',
  centreId: 'centre-1',
  centreIds: ['centre-1', 'centre-2'],
  email: 'elif@example.com',
  medicationId: 'medication-1',
  requestId: 'request-1',
  resendAfterSeconds: 0,
  threadId: 'thread-1',
};

/** Text that a screen shows once it has loaded. A route without an entry fails `tsc` and Jest. */
const EXPECTED_TEXT: Record<keyof RootRoutes | TabName, string> = {
  AccessLog: 'Nobody has seen your data',
  Account: 'Preferences',
  AddCentres: 'Ada Klinik',
  AppointmentDetail: '14 January 2027',
  Appointments: 'Zirconia crown',
  Article: 'What to ask.',
  Articles: 'Before an implant',
  Booking: 'Implant',
  Calendar: 'Elif Yılmaz',
  CentreAccount: 'Listed',
  CentreAreas: 'Dental',
  CentreClosedDates: 'No closed dates',
  CentreComparison: 'Ada Klinik',
  CentreHours: '09:00',
  CentreLocation: 'Bağdat Caddesi 120',
  CentrePhotos: 'No photos yet',
  CentreProfile: 'Open until 18:00',
  CentreReviews: 'Seen on time.',
  CentreSearch: 'Ada Klinik',
  CentreServiceForm: 'Duration',
  CentreServices: 'Zirconia crown',
  CentreStaff: 'Dt. Selin Koç',
  CentreStaffForm: 'Full name',
  CentreTabs: 'Elif Yılmaz',
  Code: 'elif@example.com',
  Consent: 'Withdraw consent',
  Email: 'Send code',
  Health: 'Water today',
  Home: 'Before an implant',
  Inbox: 'Elif Yılmaz',
  InboxRequest: COMPLAINT,
  Invite: 'Invite code',
  MedicationDetail: 'Amoxicillin',
  MedicationEditor: 'Daily times',
  Messages: 'Could you send an X-ray?',
  NewRequest: 'What do you need help with?',
  Notifications: 'No notifications yet',
  OfferForm: 'Total for the treatment',
  Onboarding: 'A little about you',
  PatientTabs: 'Describe your complaint',
  PersonalDetails: 'İstanbul',
  RequestDetail: COMPLAINT,
  Requests: COMPLAINT,
  Role: 'How will you use Esen?',
  Thread: 'Could you send an X-ray?',
  VisitReview: 'How was your visit?',
  Welcome: 'Sign in with email',
};

function listScreens(stage: SessionStage, screens: Record<string, unknown>) {
  return Object.entries(screens).map(([name, component]) => ({
    stage,
    name: name as keyof typeof EXPECTED_TEXT,
    component: component as ComponentType<ScreenProps<keyof RootRoutes>>,
  }));
}

function listTabs(stage: SessionStage, tabs: typeof patientTabs | typeof centreTabs) {
  return Object.entries(tabs).flatMap(([name, { component }]) =>
    listScreens(stage, { [name]: component }),
  );
}

const registeredScreens = [
  ...(Object.keys(USERS) as SessionStage[]).flatMap((stage) =>
    listScreens(stage, screensByStage[stage]),
  ),
  ...listTabs('patient', patientTabs),
  ...listTabs('centre', centreTabs),
];

beforeEach(() => {
  const article = createArticle({ id: 'article-1' });
  stubApi({
    'GET /appointments': pageOf([createAppointment()]),
    'GET /appointments/appointment-1': createAppointment({
      status: 'completed',
      allowedActions: ['review'],
    }),
    'GET /areas': pageOf([dentalArea]),
    'GET /articles': pageOf([article]),
    'GET /articles/article-1': article,
    'GET /calendar/day': pageOf([createAppointment()]),
    'GET /calendar/week': { today: '2027-01-14', days: [] },
    'GET /centres/centre-1': createCentre(),
    'GET /centres/centre-1/booking-options': {
      centreName: 'Boğaz Dental',
      centreCity: 'İstanbul',
      centreAddress: 'Bağdat Caddesi 120',
      offer: null,
      services: [createCentreService(), createCentreService({ id: 'service-2', name: 'Implant' })],
    },
    'GET /centres/centre-1/reviews': pageOf([createReview()]),
    'GET /centres/centre-2': createCentre({ id: 'centre-2', name: 'Ada Klinik' }),
    'GET /inbox': pageOf([createInboxDetail()]),
    'GET /inbox/request-1': createInboxDetail(),
    'GET /me/access-grants': pageOf([]),
    'GET /me/access-log': pageOf([]),
    'GET /me/centre': createCentre(),
    'GET /notifications': pageOf([]),
    'GET /requests': pageOf([createRequestDetail()]),
    'GET /requests/request-1': createRequestDetail(),
    'GET /threads': pageOf([createThread()]),
    'GET /threads/thread-1': createThread(),
    'GET /threads/thread-1/messages': pageOf([createThreadMessage()]),
    'POST /centres/search': pageOf([createCentreCard({ id: 'centre-2', name: 'Ada Klinik' })]),
  });
});

test.each(registeredScreens)(
  '$name renders in the $stage stage',
  async ({ stage, name, component }) => {
    const user = USERS[stage];
    const deviceServices = createFakeDeviceServices();
    await storeHealthRecords(deviceServices, 'patient-1', [
      createMedication({ id: 'medication-1' }),
    ]);

    renderScreen(component, PARAMS, { user, deviceServices, wrapper: AccountScope });

    expect(await screen.findAllByText(EXPECTED_TEXT[name])).not.toHaveLength(0);
  },
);
