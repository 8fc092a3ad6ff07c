import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatMoney } from '../core/money';
import { Text, type TextProps } from './text';

interface MoneyProps extends TextProps {
  /** Null is not yet known, and is drawn as a dash. */
  cents: number | null;
  showCents?: boolean;
}

export const Money = memo(function Money({ cents, showCents, style, ...rest }: MoneyProps): ReactNode {
  return (
    <Text {...rest} style={[styles.money, style]}>
      {cents === null ? '—' : formatMoney(cents, showCents)}
    </Text>
  );
});

const CARD_INSETS = 72;
const CHARACTER_WIDTH_EM = 0.6;
const MAX_LARGE_FONT_SIZE = 48;

/** The largest font size at which `amountText` fits on one line of a card. */
export function useFittingFontSize(amountText: string): number {
  const availableWidth = useWindowDimensions().width - CARD_INSETS;
  return availableWidth / (amountText.length * CHARACTER_WIDTH_EM);
}

/** A headline amount on a card. Its font size is limited by the window's width, so that it stays on one line. */
export function LargeMoney(props: MoneyProps): ReactNode {
  const fittingFontSize = useFittingFontSize(formatMoney(props.cents ?? 0, props.showCents));
  return <Money {...props} maxFontSize={Math.min(fittingFontSize, MAX_LARGE_FONT_SIZE)} />;
}

const styles = StyleSheet.create({
  money: { fontVariant: ['tabular-nums'], textAlign: 'right', flexShrink: 0 },
});
