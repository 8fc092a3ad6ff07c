import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Improvements } from '../../core/basis/improvements';
import type { ExpenseFilter } from '../../core/dashboard/expense-list';
import { hasCents } from '../../core/money';
import { CATEGORY_LABELS } from '../../core/records/expense';
import { Button } from '../../ui/button';
import { Choice, optionsOf } from '../../ui/fields/choice';
import { Card, Row } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Bar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const GROUPINGS = optionsOf({ category: 'By category', year: 'By year' });
const FIRST_BARS = 3;

interface ImprovementsChartProps {
  improvements: Improvements;
  onShow(only: Partial<ExpenseFilter>): void;
}

export function ImprovementsChart({ improvements, onShow }: ImprovementsChartProps): ReactNode {
  const colors = useColors();
  const [grouping, setGrouping] = useState<'category' | 'year'>('category');
  const [whole, setWhole] = useState(false);
  const bars =
    grouping === 'category'
      ? improvements.byCategory.map(({ category, amountCents }) => ({
          label: CATEGORY_LABELS[category],
          amountCents,
          only: { category },
        }))
      : improvements.byYear.map(({ year, amountCents }) => ({ label: String(year), amountCents, only: { year } }));
  const longestCents = Math.max(1, ...bars.map((bar) => bar.amountCents));
  const showCents = bars.some((bar) => hasCents(bar.amountCents));
  return (
    <Card gap="sm">
      <Choice
        label="Where the improvements went"
        layout="chips"
        options={GROUPINGS}
        value={grouping}
        onChange={setGrouping}
      />
      <View>
        {(whole ? bars : bars.slice(0, FIRST_BARS)).map(({ label, amountCents, only }) => (
          <Touchable
            key={label}
            accessibilityHint="Filters the list"
            onPress={() => onShow({ ...only, showing: 'improvement' })}
            style={styles.bar}
          >
            <Row wrap justify="space-between">
              <Text variant="secondary" color={colors.text}>
                {label}
              </Text>
              <Money variant="secondary" color={colors.text} cents={amountCents} showCents={showCents} />
            </Row>
            <Bar fraction={amountCents / longestCents} />
          </Touchable>
        ))}
      </View>
      {bars.length > FIRST_BARS && (
        <Button
          kind="text"
          label={whole ? 'Show fewer' : `Show all ${bars.length}`}
          onPress={() => setWhole(!whole)}
          style={styles.more}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', gap: SPACE.xs },
  more: { marginVertical: -SPACE.sm },
});
