export const reports = {
  titles: {
    message: 'Report this message',
    review: 'Report this review',
    centre: 'Report this centre',
  },
  explanation: 'Esen’s team will look into it. The other side won’t learn who reported it.',
  messageExplanation: 'Esen’s team will read this message and look into it.',
  reason: 'Reason',
  reasons: {
    spam: 'Spam or advertising',
    abuse: 'Abusive or offensive',
    misleading: 'False or misleading',
    privacy: 'Shares personal information',
    other: 'Something else',
  },
  reasonRequired: 'Choose a reason.',
  details: 'Details (optional)',
  detailsTooLong: 'Use at most {{limit}} characters.',
  submit: 'Send report',
  sent: 'Thank you for your report',
} as const;
