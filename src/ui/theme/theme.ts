const sharedColors = {
  accent: '#FFC53D',
  onAccent: '#17130A',
  /** Waveforms and labels drawn on a track color. */
  onTrack: '#101014',
  thumb: '#FFFFFF',
};

const darkColors = {
  ...sharedColors,
  background: '#0E0E11',
  surface: '#17171C',
  surfaceRaised: '#24242B',
  cell: '#1D1D23',
  cellAlternate: '#16161B',
  outline: '#2C2C34',
  text: '#F5F4F1',
  textMuted: '#9E9DA8',
  accentText: '#FFC53D',
  accentTint: 'rgba(255, 197, 61, 0.2)',
  record: '#FF4D4F',
  onRecord: '#101014',
  recordTint: 'rgba(255, 77, 79, 0.16)',
  success: '#4FD6B8',
  successTint: 'rgba(79, 214, 184, 0.16)',
  backdrop: 'rgba(0, 0, 0, 0.66)',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  ...sharedColors,
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceRaised: '#EAE7E0',
  cell: '#E7E3DA',
  cellAlternate: '#EEEBE3',
  outline: '#DCD8CF',
  text: '#17171C',
  textMuted: '#63616B',
  accentText: '#8A5A00',
  accentTint: 'rgba(255, 197, 61, 0.2)',
  record: '#C4262B',
  onRecord: '#FFFFFF',
  recordTint: 'rgba(196, 38, 43, 0.12)',
  success: '#0B7560',
  successTint: 'rgba(79, 214, 184, 0.24)',
  backdrop: 'rgba(23, 23, 28, 0.45)',
  shadow: 'rgba(23, 23, 28, 0.3)',
};

export const trackColors = ['#FF9364', '#4FD6B8', '#A99BFF', '#62B8FF', '#FF8FC2', '#B9DE5C'];

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };
export const lightTheme: Theme = { isDark: false, colors: lightColors };
