import CircleMinus from 'lucide-react-native/icons/circle-minus';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AdjustmentEffect } from '../../core/basis/adjustment-effects';
import { ADJUSTMENT_KINDS } from '../../core/basis/adjustment-kinds';
import { formatDate } from '../../core/dates';
import { countOf } from '../../core/text';
import { Badge } from '../../ui/badge';
import { Row } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Text } from '../../ui/text';
import { ROW_LABEL_STYLE, SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const RAISES = { label: 'Raises basis', tone: 'positive', icon: TrendingUp } as const;
const LOWERS = { label: 'Lowers basis', tone: 'neutral', icon: TrendingDown } as const;
const NOT_COUNTED = { label: 'Not counted', tone: 'neutral', icon: CircleMinus } as const;

interface AdjustmentRowProps {
  effect: AdjustmentEffect;
  documentCount: number;
  onPress(): void;
}

export function AdjustmentRow({ effect, documentCount, onPress }: AdjustmentRowProps): ReactNode {
  const { adjustment, expense, countedCents, reason } = effect;
  const details = [
    formatDate(adjustment.date),
    expense?.title,
    documentCount > 0 && countOf(documentCount, 'document'),
  ];
  const direction = countedCents > 0 ? RAISES : LOWERS;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row wrap align="flex-start">
        <Text strong style={styles.title}>
          {ADJUSTMENT_KINDS[adjustment.kind].label}
        </Text>
        <Money cents={adjustment.amountCents} />
      </Row>
      <Row wrap justify="space-between">
        <Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
        <Badge {...(countedCents === 0 ? NOT_COUNTED : direction)} />
      </Row>
      {Math.abs(countedCents) !== adjustment.amountCents && <Text variant="secondary">{reason}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs, padding: SPACE.md, borderRadius: 0 },
  title: ROW_LABEL_STYLE,
});
