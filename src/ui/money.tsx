import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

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

const CARD_INSETS = 72;
const CHARACTER_WIDTH_EM = 0.6;
const MAX_LARGE_FONT_SIZE = 48;

/** A headline amount on a card. Its font size is limited by the window's width, so that it stays on one line. */
export function LargeMoney(props: MoneyProps): ReactNode {
  const availableWidth = useWindowDimensions().width - CARD_INSETS;
  const characterCount = formatMoney(props.cents ?? 0, props.showCents).length;
  const fittingFontSize = availableWidth / (characterCount * CHARACTER_WIDTH_EM);
  return <Money {...props} maxFontSize={Math.min(fittingFontSize, MAX_LARGE_FONT_SIZE)} />;
}

const styles = StyleSheet.create({
  money: { fontVariant: ['tabular-nums'], textAlign: 'right', flexShrink: 0 },
});
