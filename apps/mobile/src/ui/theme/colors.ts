export const LIGHT_COLORS = {
  background: '#FAF8F4',
  surface: '#FFFFFF',
  fill: '#F0ECE4',
  divider: '#E4DFD6',
  /** The outline of a control that has no other visible boundary. */
  border: '#948D82',
  text: '#1C1A17',
  secondaryText: '#645E56',
  accent: '#C23B14',
  onAccent: '#FFFFFF',
  accentTint: '#FCE9DF',
  open: '#17753C',
  warning: '#8F5A00',
  warningTint: '#FBF0D9',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorTint: '#FCEBE8',
  eco: '#0B6E63',
  onEco: '#FFFFFF',
  ecoTint: '#DFF3EF',
  scrim: '#0000008C',
  /** Text and glyphs on `scrim` or on a solid category colour. */
  onScrim: '#FFFFFF',
  photoBackdrop: '#000000',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#171614',
  surface: '#24221F',
  fill: '#2E2B27',
  divider: '#38342F',
  border: '#78726A',
  text: '#F4F1EC',
  secondaryText: '#B0A99F',
  accent: '#FF8A63',
  onAccent: '#171614',
  accentTint: '#38241C',
  open: '#63D28C',
  warning: '#F0B84D',
  warningTint: '#352A14',
  error: '#FF8A80',
  onError: '#171614',
  errorTint: '#3A201D',
  eco: '#5FD4C4',
  onEco: '#171614',
  ecoTint: '#12332F',
  scrim: '#000000A6',
  onScrim: '#FFFFFF',
  photoBackdrop: '#000000',
};
