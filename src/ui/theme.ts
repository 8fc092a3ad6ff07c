import { createContext, use } from 'react';
import { PixelRatio, Platform, type TextStyle } from 'react-native';

const LIGHT = {
  background: '#F7F5F0',
  surface: '#FFFFFF',
  text: '#1C2421',
  secondaryText: '#47514C',
  primary: '#14594A',
  onPrimary: '#FFFFFF',
  outline: '#737D77',
  hairline: '#DEDBD2',
  chipBorder: '#C4C5BC',
  error: '#9A1C16',
  onError: '#FFFFFF',
  backdrop: 'rgba(17, 22, 20, 0.55)',
  hoverOverlay: 'rgba(28, 36, 33, 0.06)',
  pressOverlay: 'rgba(28, 36, 33, 0.12)',
  filledPressOverlay: 'rgba(255, 255, 255, 0.16)',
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
  chipBorder: '#4A544E',
  error: '#FFB4AB',
  onError: '#4A0805',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  hoverOverlay: 'rgba(230, 235, 231, 0.06)',
  pressOverlay: 'rgba(230, 235, 231, 0.12)',
  filledPressOverlay: 'rgba(17, 22, 20, 0.16)',
  hero: { fill: '#15463A', ink: '#F2FBF7', softInk: '#C4F0DF', rule: '#4B8071' },
  positive: { fill: '#15463A', ink: '#C4F0DF' },
  neutral: { fill: '#323A36', ink: '#D5DCD7' },
  caution: { fill: '#4A3505', ink: '#FFE0A3' },
  danger: { fill: '#4F1512', ink: '#FFDAD5' },
};

/** Provided by `AppTheme`, so that the app subscribes to the color scheme once, not once per component. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? DARK : LIGHT;
}

export const SPACE = { none: 0, xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };
export type Space = keyof typeof SPACE;

export const RADIUS = { control: 12, card: 16 };
export const TARGET_SIZE = 48;
export const MAX_WIDTH = { form: 560, wide: 1200 };

const FONTS = {
  figure: { fontSize: 36, lineHeight: 44, fontWeight: '600' },
  title: { fontSize: 26, lineHeight: 34, fontWeight: '600' },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 26, fontWeight: '400' },
  secondary: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof FONTS;

/** Browsers apply the user's text size only to rem units. Phones scale plain numbers. */
function toScalableLength(pixels: number, maxScale?: number): number {
  if (Platform.OS !== 'web') return pixels * Math.min(1, maxScale ?? 1);
  const rem = `${pixels / 16}rem`;
  return (maxScale === undefined ? rem : `min(${rem}, ${pixels * maxScale}px)`) as unknown as number;
}

function createFontStyle(variant: TextVariant, maxScale?: number): TextStyle {
  const { fontSize, lineHeight, fontWeight } = FONTS[variant];
  return {
    fontSize: toScalableLength(fontSize, maxScale),
    lineHeight: toScalableLength(lineHeight, maxScale),
    fontWeight,
  };
}

/** Text props that follow the user's text size, up to `maxFontSize` pixels. */
export function limitFontSize(
  variant: TextVariant,
  maxFontSize: number,
): { style: TextStyle; maxFontSizeMultiplier: number } {
  const maxScale = maxFontSize / FONTS[variant].fontSize;
  return { style: createFontStyle(variant, maxScale), maxFontSizeMultiplier: Math.max(1, maxScale) };
}

export const TYPE: Record<TextVariant, TextStyle> = {
  figure: createFontStyle('figure'),
  title: createFontStyle('title'),
  heading: createFontStyle('heading'),
  body: createFontStyle('body'),
  secondary: createFontStyle('secondary'),
  caption: createFontStyle('caption'),
};

/** The width of a 12-letter word in body text, at the default text size. */
const LONG_WORD_WIDTH = 112;

/** For a label in a wrapping row. Its sibling moves to another line before a long word has to be split. */
export const ROW_LABEL_STYLE = {
  flexGrow: 1,
  // Yoga ignores the basis of a row's only flexible child if that child can also shrink.
  flexShrink: 0,
  flexBasis:
    Platform.OS === 'web' ? toScalableLength(LONG_WORD_WIDTH) : Math.round(LONG_WORD_WIDTH * PixelRatio.getFontScale()),
  maxWidth: '100%',
} as const;
