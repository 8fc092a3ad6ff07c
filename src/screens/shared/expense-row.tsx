import Paperclip from 'lucide-react-native/icons/paperclip';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '../../core/dates';
import { CATEGORY_LABELS, signedAmountCents, standingOf, type Expense } from '../../core/records/expense';
import { countOf } from '../../core/text';
import { StandingBadge } from '../../ui/badge';
import { CheckMark } from '../../ui/fields/checkbox';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Text } from '../../ui/text';
import { RADIUS, ROW_LABEL_STYLE, SPACE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { UploadBadge } from '../attachments/upload-state';

interface ExpenseRowProps {
  expense: Expense;
  documentCount: number;
  unsentDocumentId?: string;
  problem?: string;
  /** Undefined outside the selecting mode. */
  selected?: boolean;
  /** Of its group, whose rows are drawn as one card. */
  first: boolean;
  last: boolean;
  showCents: boolean;
  onPress(expenseId: string): void;
}

export const ExpenseRow = memo(function ExpenseRow(props: ExpenseRowProps): ReactNode {
  const { expense, documentCount, unsentDocumentId, problem, selected, first, last, showCents, onPress } = props;
  const colors = useColors();
  const facts = [
    formatDate(expense.date),
    CATEGORY_LABELS[expense.category],
    expense.contractor,
    expense.moneyBack && 'Money back',
    expense.estimated && 'Estimate',
  ];
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(expense.id)}
      style={[
        styles.row,
        first && styles.first,
        last && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.hairline },
      ]}
    >
      {selected !== undefined && <CheckMark checked={selected} />}
      <Column gap="xs" fill>
        <Row wrap gap="none" align="flex-start" justify="space-between">
          <Text strong style={styles.title}>
            {expense.title}
          </Text>
          <Money strong cents={signedAmountCents(expense)} showCents={showCents} />
        </Row>
        <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
        <Row wrap>
          <StandingBadge standing={standingOf(expense)} />
          {documentCount > 0 && (
            <Row gap="xs">
              <Icon glyph={Paperclip} size={14} />
              <Text variant="caption">{countOf(documentCount, 'document')}</Text>
            </Row>
          )}
          {unsentDocumentId !== undefined && <UploadBadge documentId={unsentDocumentId} />}
        </Row>
        {problem !== undefined && (
          <Text variant="secondary" color={colors.caution.ink}>
            {problem}
          </Text>
        )}
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  title: { ...ROW_LABEL_STYLE, paddingRight: SPACE.sm },
});
