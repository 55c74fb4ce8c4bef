export const privacy = {
  group: 'Your data',
  consent: {
    title: 'Consent',
    given: 'Given on {{date}}',
    missing: 'Not given',
    givenDetail: 'You can send requests, book appointments and message centres.',
    missingDetail:
      'You can browse and track your health on this phone. Nothing is sent to a centre.',
    withdraw: 'Withdraw consent',
    withdrawTitle: 'Withdraw your consent?',
    closesRequests: 'Your active requests are closed.',
    cancelsAppointments: 'Your upcoming appointments are cancelled, and the centres are told.',
    endsAccess: 'Centres can no longer open your complaints, files or messages.',
    withdrawn: 'Consent withdrawn',
  },
  access: {
    title: 'Who saw my data',
    detail: 'See and end a centre’s access',
    history: 'History',
    current: 'Who has access',
    request: '{{area}} request',
    kind: {
      preview: 'Saw a preview in its inbox',
      request: 'Opened your request',
      file: 'Opened one of your files',
    },
    emptyHistoryTitle: 'Nobody has seen your data',
    emptyHistory: 'Each time a centre opens one of your requests or files, it’s listed here.',
    emptyCurrentTitle: 'No centre has access',
    emptyCurrent: 'A centre can read a request only while you’re sharing it with them.',
    until: 'Until {{date}}',
    revoke: 'End access',
    revokeLabel: 'End access for {{centre}}',
    revokeTitle: 'End this centre’s access?',
    revokeMessage:
      '{{centre}} will no longer be able to open this request or its files. Any open offer from them is withdrawn.',
    revoked: '{{centre}} no longer has access',
  },
  export: {
    title: 'Export my data',
    detail: 'All your records and files in one archive',
    message:
      'You’ll get a ZIP archive of everything Esen stores about you. It isn’t encrypted, so keep it somewhere private.',
    unsynced: 'Records that haven’t synced from this phone yet aren’t included.',
    confirm: 'Create archive',
    fileName: 'esen-my-data.zip',
  },
} as const;
