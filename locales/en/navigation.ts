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
} as const;
