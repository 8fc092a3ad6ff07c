import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE, useColors, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the space that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, justify, fill, style, ...rest }: StackProps): ReactNode {
  return (
    <View
      {...rest}
      style={[
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactNode {
  return <Column {...rest} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

interface CardProps extends StackProps {
  /** For rows that run from edge to edge. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: CardProps): ReactNode {
  const colors = useColors();
  const paint = { backgroundColor: colors.surface, borderColor: colors.hairline };
  return <Column gap={flush ? 'none' : 'md'} {...rest} style={[styles.card, paint, flush && styles.flush, style]} />;
}

export function Divider({ color }: { color?: string }): ReactNode {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: color ?? colors.hairline }} />;
}

/** From this width a summary sits beside its list, and the tabs move to the top. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 840;
}

// Every list row has several stacks. Static styles are resolved once, whereas inline ones are resolved on each render.
const gapStyles = StyleSheet.create(Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])));

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  card: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.md },
  flush: { padding: 0, overflow: 'hidden' },
});
