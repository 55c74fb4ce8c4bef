export const account = {
  title: 'Profile',
  account: 'Account',
  saved: 'Saved',
  details: {
    title: 'Personal details',
    edit: 'Edit details',
    visibility: 'Only the centres you contact see your name, age and city.',
  },
  preferences: 'Preferences',
  waterGoal: {
    title: 'Daily water goal',
    value: '{{amount, number}} ml',
    label: 'Millilitres a day',
    range: 'Enter an amount from {{min, number}} to {{max, number}} ml.',
  },
  language: { title: 'Language', device: 'Same as phone', en: 'English', tr: 'Türkçe' },
  notifications: {
    title: 'Notifications',
    marketplace: 'Offers, appointments and messages',
    marketplaceDetail: 'Banners, and an email if you miss one',
    reminders: 'Medication reminders',
    drugNames: 'Show medication names',
    drugNamesDetail: 'Names can appear on your lock screen',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your data and reminders are removed from this phone. They come back when you sign in again.',
    staffMessage: 'Your centre’s data is removed from this phone until you sign in again.',
    unsyncedTitle: 'Some changes are only on this phone',
    unsynced: 'Unsent messages and health records that haven’t synced will be lost for good.',
    confirmUnsynced: 'Sign out and lose them',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    patient:
      'Your upcoming appointments are cancelled. Your requests, messages, files, reviews and health records are erased.',
    staff: 'You lose access to your centre. Your messages stay with the centre, without your name.',
    acknowledge: 'I understand that this can’t be undone.',
    confirm: 'Delete my account',
    done: 'Account deleted',
  },
} as const;
