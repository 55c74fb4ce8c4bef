export const device = {
  confirm: 'Done',
} as const;
