export const home = {
  greeting: { morning: 'Good morning,', afternoon: 'Good afternoon,', evening: 'Good evening,' },
  account: 'Profile',
  describe: 'Describe your complaint',
  describeDetail: 'Get free offers from centres near you',
  placeholder: 'My back tooth aches…',
  resume: 'Finish your request',
  resumeDetail: 'Your draft is saved, and hasn’t been sent',
  search: 'Search centres or treatments',
  steps: {
    title: 'How Esen works',
    describe: { title: 'Tell us what you need', description: 'You decide which centres see it' },
    compare: { title: 'Weigh up your options', description: 'Prices and ratings, side by side' },
    book: { title: 'Pick your day', description: 'Esen charges you nothing' },
  },
} as const;
