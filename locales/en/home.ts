export const home = {
  greeting: { morning: 'Good morning,', afternoon: 'Good afternoon,', evening: 'Good evening,' },
  account: 'Profile',
  describe: 'Describe your complaint',
  describeDetail: 'Get free offers from centres near you',
  placeholder: 'My back tooth aches when…',
  resume: 'Finish your request',
  resumeDetail: 'Your draft is saved, and hasn’t been sent',
  search: 'Search centres or treatments',
} as const;
