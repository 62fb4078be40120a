export const lightColors = {
  primary: '#F6B12B',
  onPrimary: '#221D14',
  primaryStrong: '#D97E00',
  primaryTint: '#FDF0D2',
  accentText: '#8A5300',
  background: '#FAF7F1',
  surface: '#FFFFFF',
  header: '#F6B12B',
  onHeader: '#221D14',
  textPrimary: '#221D14',
  textSecondary: '#686155',
  border: '#E6E0D4',
  controlBorder: '#857D6F',
  successText: '#25602A',
  successTint: '#E1F0DC',
  dangerText: '#B3261E',
  dangerTint: '#FBE4E1',
  infoText: '#23597A',
  infoTint: '#DFEDF5',
  band: '#E9E4D9',
  firstCurve: '#1F6A9B',
  secondCurve: '#8A3D86',
  thirdCurve: '#2F7046',
  shadow: 'rgba(34, 29, 20, 0.22)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  primary: '#F6B12B',
  onPrimary: '#221D14',
  primaryStrong: '#F6A01B',
  primaryTint: '#43330F',
  accentText: '#F6C15C',
  background: '#16130E',
  surface: '#241F17',
  header: '#241F17',
  onHeader: '#F4EFE4',
  textPrimary: '#F4EFE4',
  textSecondary: '#B3AA99',
  border: '#3A3327',
  controlBorder: '#8A8170',
  successText: '#A5D8A0',
  successTint: '#1F3A21',
  dangerText: '#FFB4AB',
  dangerTint: '#4A1F1A',
  infoText: '#A3D0EC',
  infoTint: '#1B3443',
  band: '#3A3327',
  firstCurve: '#7DBBE3',
  secondCurve: '#DDA3DA',
  thirdCurve: '#8FCFA3',
  shadow: 'rgba(0, 0, 0, 0.6)',
};

/** Foreground and background of badges and notices. */
export const TONE_COLOR_NAMES = {
  accent: { text: 'accentText', background: 'primaryTint' },
  success: { text: 'successText', background: 'successTint' },
  danger: { text: 'dangerText', background: 'dangerTint' },
  info: { text: 'infoText', background: 'infoTint' },
  neutral: { text: 'textSecondary', background: 'background' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONE_COLOR_NAMES;
