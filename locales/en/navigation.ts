export const navigation = {
  Home: 'Home',
  Requests: 'Requests',
  Appointments: 'Appointments',
  Health: 'Health',
  Messages: 'Messages',
  Inbox: 'Inbox',
  Calendar: 'Calendar',
  CentreAccount: 'Profile',
  tabWithBadge: '{{label}}, {{count}} new',
  sessionExpired: 'Your session has ended. Please sign in again.',
  crash: {
    title: 'Something went wrong',
    message: 'Your records and unsent messages are safe on this phone.',
    restart: 'Restart the app',
  },
} as const;
