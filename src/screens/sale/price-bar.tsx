import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasCents } from '../../core/money';
import type { SaleFigures } from '../../core/sale/sale-result';
import { Card, Column, Row } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Heading, Text } from '../../ui/text';
import { SPACE, useColors } from '../../ui/theme';

/** The sale price as one stacked bar. With a loss the parts would add up to more than the price, so there is none. */
export function PriceBar({ figures }: { figures: SaleFigures }): ReactNode {
  const colors = useColors();
  const { amountRealizedCents, basisUsedCents, gainCents, excludedCents, taxableCents } = figures;
  const parts = [
    { label: 'Selling costs', cents: figures.sellingExpensesCents, color: colors.outline },
    { label: 'Basis', cents: basisUsedCents, color: colors.primary },
    { label: 'Other owners’ gain', cents: amountRealizedCents - basisUsedCents - gainCents, color: colors.text },
    { label: 'Excluded gain', cents: excludedCents, color: colors.hero.rule },
    { label: 'Taxable gain', cents: taxableCents, color: colors.caution.fill, edge: colors.caution.ink },
  ]
    .filter(({ cents }) => cents > 0)
    .map(({ color, edge, ...part }) => ({ ...part, paint: { backgroundColor: color, borderColor: edge ?? color } }));
  if (excludedCents + taxableCents !== gainCents || parts.length === 0) return null;

  const showCents = parts.some(({ cents }) => hasCents(cents));
  return (
    <Card>
      <Heading>How the price divides</Heading>
      <View aria-hidden style={styles.bar}>
        {parts.map(({ label, cents, paint }) => (
          <View key={label} style={[styles.part, paint, { flexGrow: cents }]} />
        ))}
      </View>
      <Column gap="xs">
        {parts.map(({ label, cents, paint }) => (
          <Row key={label} wrap>
            <View style={[styles.part, styles.swatch, paint]} />
            <Text>{label}</Text>
            <Money cents={cents} showCents={showCents} style={styles.amount} />
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: SPACE.xl },
  part: { minWidth: SPACE.xs, borderRadius: SPACE.xs, borderWidth: 1.5 },
  swatch: { width: SPACE.md, height: SPACE.md },
  amount: { marginLeft: 'auto' },
});
