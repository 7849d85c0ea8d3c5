const light = {
  page: '#FFFFFF',
  surface: '#FAFAFA',
  card: '#FFFFFF',
  text: '#0A0A0A',
  muted: '#666666',
  border: '#E5E5E5',
  outline: '#D4D4D4',
  primary: '#6D28D9',
  lunch: '#A34A08',
  coffee: '#0F6B64',
  success: '#166534',
  danger: '#B91C1C',
  sky: '#1D4ED8',
  rose: '#A3125B',
  onFill: '#FFFFFF',
  sun: '#F59E0B',
  onSun: '#0A0A0A',
  knob: '#FFFFFF',
  scrim: '#00000066',
  shadow: '#0000000F',
};

export type Colors = typeof light;

const dark: Colors = {
  page: '#000000',
  surface: '#0A0A0A',
  card: '#141414',
  text: '#FFFFFF',
  muted: '#A3A3A3',
  border: '#262626',
  outline: '#404040',
  primary: '#A78BFA',
  lunch: '#FBBF24',
  coffee: '#5EEAD4',
  success: '#4ADE80',
  danger: '#F87171',
  sky: '#7DB4FF',
  rose: '#F9A8D4',
  onFill: '#0A0A0A',
  sun: '#FBBF24',
  onSun: '#0A0A0A',
  knob: '#FFFFFF',
  scrim: '#000000B3',
  shadow: '#00000066',
};

export const palettes = { light, dark };

export type Scheme = keyof typeof palettes;

/** The colours that text can take, on a card or on their own tint. */
export const TONES = [
  'text',
  'muted',
  'primary',
  'lunch',
  'coffee',
  'success',
  'danger',
  'sky',
  'rose',
] as const;

export type Tone = (typeof TONES)[number];

/** A filled area and what is written on it. Lunch fills with amber, as its brown is only for text. */
export function fillOf(tone: Tone) {
  return tone === 'lunch'
    ? ({ background: 'sun', foreground: 'onSun' } as const)
    : ({ background: tone, foreground: 'onFill' } as const);
}

/** The tones that tell people apart. */
export const PERSON_TONES = ['primary', 'coffee', 'lunch', 'sky', 'rose'] as const;

export function tint(color: string, strength = 0.12): string {
  const alpha = Math.round(strength * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
