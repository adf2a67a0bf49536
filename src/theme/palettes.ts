export type ColorScheme = 'light' | 'dark';

/** Colours by role. palettes.test.ts lists which text roles may stand on which surfaces. */
export const lightPalette = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  field: '#E5E5EA',
  hairline: '#C6C6C8',
  track: '#D1D1D6',
  grid: '#E5E5EA',
  scrim: 'rgba(0, 0, 0, 0.4)',
  text: '#000000',
  secondaryText: '#636367',
  accent: '#0060CC',
  accentTint: '#E0ECFB',
  accentFill: '#0066D6',
  onFill: '#FFFFFF',
  sliderThumb: '#0066D6',
  danger: '#C80014',
  dangerTint: '#FADFE2',
  warning: '#855700',
  warningTint: '#FBEFD0',
  success: '#1A7032',
  successTint: '#DEF3E3',
  // Saturated colours for lamps, meters and plot lines; never for text in the light palette.
  red: '#FF3B30',
  orange: '#FF9500',
  yellow: '#FFCC00',
  green: '#28B14C',
  onSignal: '#000000',
};

export type Palette = typeof lightPalette;
export type ColorRole = keyof Palette;

export const darkPalette: Palette = {
  page: '#000000',
  card: '#1C1C1E',
  field: '#2C2C2E',
  hairline: '#38383A',
  track: '#48484A',
  grid: '#2F2F32',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#FFFFFF',
  secondaryText: '#9A9AA0',
  accent: '#2E97FF',
  accentTint: '#031A33',
  accentFill: '#0A70E8',
  sliderThumb: '#FFFFFF',
  onFill: '#FFFFFF',
  danger: '#FF6259',
  dangerTint: '#3A1513',
  warning: '#FFD60A',
  warningTint: '#3A3310',
  success: '#30D158',
  successTint: '#0F2E17',
  red: '#FF453A',
  orange: '#FF9F0A',
  yellow: '#FFD60A',
  green: '#30D158',
  onSignal: '#000000',
};

/** A meaning that has both a text colour and a `${Tone}Tint` surface. */
export type Tone = 'accent' | 'danger' | 'warning' | 'success';
