import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from './theme';

/** Import each from its own path, as in `lucide-react-native/icons/plus`, so that the rest stay out of the bundle. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: string;
  size?: number;
}

/** Decoration only: the word beside it, or its button's label, carries the meaning. */
export const Icon = memo(function Icon({ glyph: Drawing, color, size = 22 }: IconProps): ReactNode {
  const colors = useColors();
  return <Drawing aria-hidden color={color ?? colors.secondaryText} size={size} style={styles.icon} />;
});

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
