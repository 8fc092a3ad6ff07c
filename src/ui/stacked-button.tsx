import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ButtonProps } from './button';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { RADIUS, SPACE, useColors } from './theme';
import { Touchable } from './touchable';

const ICON_SIZE = 22;

interface StackedButtonProps extends Pick<ButtonProps, 'label' | 'aria-label' | 'destructive' | 'busy' | 'onPress'> {
  icon: Glyph;
  tonal?: boolean;
}

/** An icon above its label, so that three fit in one row of the narrowest phone. */
export function StackedButton({ label, icon, tonal, destructive, busy, ...rest }: StackedButtonProps): ReactNode {
  const colors = useColors();
  const accentColor = destructive ? colors.error : colors.primary;
  const color = tonal ? colors.positive.ink : accentColor;
  return (
    <Touchable
      {...rest}
      disabled={busy}
      aria-busy={busy}
      style={[styles.button, tonal && [styles.tonal, { backgroundColor: colors.positive.fill }]]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} style={styles.spinner} />
      ) : (
        <Icon glyph={icon} color={color} size={ICON_SIZE} />
      )}
      <Text variant="secondary" strong center color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 88, alignItems: 'center', gap: 2, padding: SPACE.xs, borderRadius: RADIUS.control },
  tonal: { paddingTop: 12, paddingBottom: SPACE.sm },
  spinner: { height: ICON_SIZE },
});
