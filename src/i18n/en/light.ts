export const light = {
  close: 'Tap to turn off the light',
  mode: 'Light mode',
  modes: { steady: 'Steady', flashing: 'Flashing' },
};
