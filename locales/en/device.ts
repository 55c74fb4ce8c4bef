export const device = {
  confirm: 'Done',
  taken: 'Taken',
  skipped: 'Skip',
  remindersChannel: 'Reminders',
  updatesChannel: 'Offers, appointments and messages',
} as const;
