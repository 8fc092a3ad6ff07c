import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '../../core/dates';
import { filledCells } from '../../core/import/files/sheet';
import { formatRowNumber, isIncluded, type ImportRow } from '../../core/import/import-row';
import { CATEGORY_LABELS } from '../../core/records/expense';
import { StandingBadge } from '../../ui/badge';
import { CheckMark } from '../../ui/fields/checkbox';
import { Icon } from '../../ui/icon';
import { Card, Row } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Text } from '../../ui/text';
import { ROW_LABEL_STYLE, SPACE, TARGET_SIZE, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface PreviewRowProps {
  row: ImportRow;
  isFirst: boolean;
  isLast: boolean;
  onToggle(row: ImportRow): void;
  onOpen(row: ImportRow): void;
}

export const PreviewRow = memo(function PreviewRow({
  row,
  isFirst,
  isLast,
  onToggle,
  onOpen,
}: PreviewRowProps): ReactNode {
  const colors = useColors();
  const isChecked = isIncluded(row);
  const isParsed = row.date !== null && row.amountCents !== null;
  const title = isParsed ? row.title : filledCells(row.line).join(' · ');
  const color = isChecked ? colors.text : colors.secondaryText;
  const details = [
    (!isChecked || row.flag !== null) && formatRowNumber(row),
    isParsed && row.date && formatDate(row.date),
    isChecked && CATEGORY_LABELS[row.category],
    isParsed && row.contractor !== row.title && row.contractor,
    isChecked && row.amountCents < 0 && 'Money back',
    isChecked && row.estimated && 'Estimate',
  ];
  return (
    <Card flush style={[styles.row, !isFirst && styles.notFirst, !isLast && styles.notLast]}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`Import ${title}, ${formatRowNumber(row)}`}
        onPress={() => onToggle(row)}
        style={styles.checkbox}
      >
        <CheckMark checked={isChecked} />
      </Touchable>
      <Touchable onPress={() => onOpen(row)} style={styles.body}>
        <Row wrap gap="none" align="flex-start" justify="space-between">
          <Text strong={isChecked} color={color} numberOfLines={isParsed ? undefined : 3} style={styles.title}>
            {title}
          </Text>
          {isParsed && <Money strong={isChecked} color={color} cents={row.amountCents} showCents />}
        </Row>
        <Text variant="secondary">{details.filter(Boolean).join(' · ')}</Text>
        {isChecked && <StandingBadge standing={row.standing} />}
        <RowMessage row={row} />
      </Touchable>
    </Card>
  );
});

function RowMessage({ row: { leftOut, flag } }: { row: ImportRow }): ReactNode {
  const { caution } = useColors();
  const message = leftOut === null ? flag : `Left out. ${leftOut}`;
  if (message === null) return null;
  if (flag === null) return <Text variant="secondary">{message}</Text>;
  return (
    <Row align="flex-start" style={[styles.warning, { backgroundColor: caution.fill }]}>
      <Icon glyph={TriangleAlert} color={caution.ink} size={18} />
      <Text variant="caption" color={caution.ink}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  notFirst: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  notLast: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  checkbox: { width: TARGET_SIZE, alignItems: 'center', paddingTop: 13 },
  body: { flex: 1, gap: SPACE.xs, paddingVertical: 12, paddingLeft: SPACE.xs, paddingRight: SPACE.md },
  title: { ...ROW_LABEL_STYLE, paddingRight: SPACE.sm },
  warning: { alignSelf: 'flex-start', maxWidth: '100%', padding: SPACE.sm, borderRadius: SPACE.sm },
});
