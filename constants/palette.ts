/** Colours that look the same in both schemes. */
const fixedColors = {
  heroStart: '#0B1B33',
  heroEnd: '#10365F',
  heroGlow: '#1FA5EE',
  onHero: '#FFFFFF',
  onHeroMuted: '#BFD6EC',
  inverseAccent: '#8FD5FC',
  water: '#1FA5EE',
  star: '#E9A213',
  counter: '#D42A2A',
  white: '#FFFFFF',
  black: '#000000',
  transparent: 'transparent',
};

export const lightPalette = {
  ...fixedColors,
  background: '#F5F7FA',
  surface: '#FFFFFF',
  recessed: '#EDF1F6',
  raised: '#FFFFFF',
  border: '#E1E7EF',
  outline: '#8592A6',
  text: '#0B1B33',
  secondary: '#44526A',
  muted: '#5F6C80',
  inverse: '#0B1B33',
  onInverse: '#FFFFFF',
  scrim: 'rgba(11, 27, 51, 0.5)',
  accent: '#0670B8',
  onAccent: '#FFFFFF',
  accentTint: '#E6F3FC',
  success: '#11703A',
  successTint: '#DFF6E7',
  warning: '#96500A',
  warningTint: '#FDF1D6',
  error: '#B42323',
  errorTint: '#FDE6E6',
  violet: '#6A3FC8',
  violetTint: '#EFE9FD',
  rose: '#B5326A',
  roseTint: '#FDE8F1',
  teal: '#0B6F6A',
  tealTint: '#DDF5F2',
  neutral: '#44526A',
  neutralTint: '#EDF1F6',
  foliage: '#6EC1A4',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

export const darkPalette: Palette = {
  ...fixedColors,
  background: '#0A1526',
  surface: '#14233A',
  recessed: '#1D2F4A',
  raised: '#324A6E',
  border: '#263A57',
  outline: '#6B7F9C',
  text: '#EEF3FA',
  secondary: '#BAC6D8',
  muted: '#97A6BC',
  inverse: '#2B4263',
  onInverse: '#FFFFFF',
  scrim: 'rgba(2, 7, 15, 0.7)',
  accent: '#5CC0F8',
  onAccent: '#06213A',
  accentTint: '#12344F',
  success: '#6FDB9A',
  successTint: '#123524',
  warning: '#F7C566',
  warningTint: '#3B2C0F',
  error: '#FF9C9C',
  errorTint: '#431A1E',
  violet: '#C3ADFA',
  violetTint: '#2C2252',
  rose: '#F9A3C8',
  roseTint: '#47203F',
  teal: '#6ADBD0',
  tealTint: '#0F3838',
  neutral: '#BAC6D8',
  neutralTint: '#1D2F4A',
  foliage: '#2F7D68',
};

export const tones = [
  'accent',
  'success',
  'warning',
  'error',
  'violet',
  'rose',
  'teal',
  'neutral',
] as const;

/** A foreground colour, `palette[tone]`, paired with the background ``palette[`${tone}Tint`]``. */
export type Tone = (typeof tones)[number];

export const shadows = {
  card: '0 2px 8px rgba(11, 27, 51, 0.04)',
  floating: '0 8px 24px rgba(11, 27, 51, 0.18)',
} as const;
