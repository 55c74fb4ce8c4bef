export const emergency = {
  medical: {
    title: 'This may be an emergency',
    message:
      'If it is happening now, don’t wait for a centre to reply. Call 112 or go to the nearest emergency department.',
  },
  selfHarm: {
    title: 'You don’t have to face this alone',
    message:
      'If you are thinking of harming yourself, please call 112 now or ask someone you trust to stay with you. Help is there day and night.',
  },
  call: 'Call 112',
  abroad: 'Outside Turkey and Europe, call your local emergency number.',
  callFailed: 'This device can’t make calls. Dial 112 on any phone.',
} as const;
