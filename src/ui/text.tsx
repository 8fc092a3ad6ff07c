import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { TYPE, useColors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  strong?: boolean;
  /** From `useColors`. Secondary text and captions are quieter by default. */
  color?: string;
  center?: boolean;
}

export function Text({ variant = 'body', strong, color, center, style, ...rest }: TextProps): ReactNode {
  const colors = useColors();
  const quiet = variant === 'secondary' || variant === 'caption';
  const ink = { color: color ?? (quiet ? colors.secondaryText : colors.text) };
  return (
    <NativeText
      {...rest}
      style={[styles.wrapping, styles[variant], ink, strong && styles.strong, center && styles.center, style]}
    />
  );
}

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
