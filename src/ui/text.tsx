import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { limitFontSize, TYPE, useColors, type TextVariant } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  strong?: boolean;
  /** From `useColors`. Secondary text and captions are quieter by default. */
  color?: string;
  center?: boolean;
  /** In pixels. For text that cannot wrap, such as a large amount. */
  maxFontSize?: number;
}

// Above these sizes a long word no longer fits on one line of a phone.
const MAX_FONT_SIZES: Partial<Record<TextVariant, number>> = { figure: 48, title: 44, heading: 40 };

export const Text = memo(function Text({
  variant = 'body',
  strong,
  color,
  center,
  maxFontSize,
  style,
  ...rest
}: TextProps): ReactNode {
  const colors = useColors();
  const isSecondary = variant === 'secondary' || variant === 'caption';
  const colorStyle = { color: color ?? (isSecondary ? colors.secondaryText : colors.text) };
  const sizeLimit = maxFontSize ?? MAX_FONT_SIZES[variant];
  const limitedFont = sizeLimit === undefined ? undefined : limitFontSize(variant, sizeLimit);
  return (
    <NativeText
      maxFontSizeMultiplier={limitedFont?.maxFontSizeMultiplier}
      {...rest}
      style={[
        styles.wrapping,
        styles[variant],
        limitedFont?.style,
        colorStyle,
        strong && styles.strong,
        center && styles.center,
        style,
      ]}
    />
  );
});

/** The page's title is level 1, so a section starts at 2. */
export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} variant={level === 3 ? 'body' : 'heading'} strong {...rest} />;
}

const styles = StyleSheet.create({
  ...TYPE,
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  strong: { fontWeight: '600' },
  center: { textAlign: 'center' },
});
