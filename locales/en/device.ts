export const device = {
  confirm: 'Done',
  taken: 'Taken',
  skipped: 'Skip',
  remindersChannel: 'Reminders',
  updatesChannel: 'Offers, appointments and messages',
  exactAlarms: {
    missingTitle: 'Reminders may be late',
    missingMessage: 'Allow “Alarms & reminders” for Esen, so that each one arrives on time.',
    setting: 'Alarms & reminders',
    settingDetail: 'Keep this allowed for reminders on time',
  },
} as const;
