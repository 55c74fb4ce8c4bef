export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = {
  small: 7,
  segment: 11,
  tile: 14,
  control: 14,
  card: 20,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  gutter: 20,
  touchTarget: 44,
  control: 52,
  header: 52,
} as const;
