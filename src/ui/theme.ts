import { Platform, useColorScheme, type TextStyle } from 'react-native';

const LIGHT = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  text: '#1C2421',
  secondaryText: '#47514C',
  primary: '#14594A',
  onPrimary: '#FFFFFF',
  outline: '#737D77',
  hairline: '#DEDBD2',
  error: '#9A1C16',
  onError: '#FFFFFF',
  backdrop: 'rgba(17, 22, 20, 0.55)',
  /** The filled card that carries a screen's one large figure. */
  hero: { fill: '#14594A', ink: '#FFFFFF', softInk: '#E4F4ED', rule: '#5C9183' },
  positive: { fill: '#D5EDE3', ink: '#0B3D32' },
  neutral: { fill: '#E8E6DF', ink: '#38413D' },
  caution: { fill: '#FCE8BD', ink: '#573A00' },
  danger: { fill: '#FBE4E1', ink: '#7A130E' },
};

export type Colors = typeof LIGHT;
export type Tone = 'positive' | 'neutral' | 'caution' | 'danger';

const DARK: Colors = {
  background: '#111614',
  surface: '#1B221F',
  text: '#E6EBE7',
  secondaryText: '#B7C2BB',
  primary: '#8AD5BD',
  onPrimary: '#06332A',
  outline: '#87928B',
  hairline: '#323A36',
  error: '#FFB4AB',
  onError: '#4A0805',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  hero: { fill: '#15463A', ink: '#F2FBF7', softInk: '#C4F0DF', rule: '#4B8071' },
  positive: { fill: '#15463A', ink: '#C4F0DF' },
  neutral: { fill: '#323A36', ink: '#D5DCD7' },
  caution: { fill: '#4A3505', ink: '#FFE0A3' },
  danger: { fill: '#4F1512', ink: '#FFDAD5' },
};

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? DARK : LIGHT;
}

export const SPACE = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export type Space = keyof typeof SPACE;

export const RADIUS = { control: 12, card: 16 };
export const TARGET_SIZE = 48;
export const MAX_WIDTH = { form: 560, wide: 1200 };

/** A browser applies its reader's text size only to rem; phones scale plain numbers themselves. */
function scalable(pixels: number): number {
  return Platform.OS === 'web' ? (`${pixels / 16}rem` as unknown as number) : pixels;
}

function type(size: number, lineHeight: number, fontWeight: '400' | '600'): TextStyle {
  return { fontSize: scalable(size), lineHeight: scalable(lineHeight), fontWeight };
}

export const TYPE = {
  figure: type(36, 44, '600'),
  title: type(26, 34, '600'),
  heading: type(20, 28, '600'),
  body: type(17, 26, '400'),
  secondary: type(15, 22, '400'),
  caption: type(14, 20, '400'),
};
