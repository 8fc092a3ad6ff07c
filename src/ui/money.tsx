import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatMoney } from '../core/money';
import { Text, type TextProps } from './text';

interface MoneyProps extends TextProps {
  /** Null is not yet known, and is drawn as a dash. */
  cents: number | null;
  showCents?: boolean;
}

export function Money({ cents, showCents, style, ...rest }: MoneyProps): ReactNode {
  return (
    <Text {...rest} style={[styles.money, style]}>
      {cents === null ? '—' : formatMoney(cents, showCents)}
    </Text>
  );
}

const styles = StyleSheet.create({
  money: { fontVariant: ['tabular-nums'], textAlign: 'right', flexShrink: 0 },
});
