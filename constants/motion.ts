/** Milliseconds. Reanimated skips these animations when the system asks for reduced motion. */
export const durations = {
  press: 100,
  transition: 260,
  pulse: 900,
  toast: 4000,
  toastWithAction: 7000,
} as const;

export const pressedScale = 0.97;
