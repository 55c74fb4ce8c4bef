export const consent = {
  title: 'Sharing your health data',
  reason: 'We need your consent before anything you write can leave your phone.',
  shared: 'The centres you pick see your name, age and city, and what you send them.',
  neverShared: 'They never see your email, medications or water log.',
  stored:
    'Esen stores your health data encrypted. You can withdraw your consent in Profile at any time.',
  agree: 'I consent to Esen storing my health data and sharing it with the centres I pick.',
  optional:
    'You can decide later. Until then you can browse and track your health on this phone, but not send anything.',
  confirm: 'Give consent',
  later: 'Not now',
  saved: 'Consent saved. You can carry on.',
} as const;
