import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate } from '../../core/dates';
import { filledCells } from '../../core/import/files/sheet';
import { isIncluded, placeOf, type ImportRow } from '../../core/import/import-row';
import { CATEGORY_LABELS } from '../../core/records/expense';
import { StandingBadge } from '../../ui/badge';
import { CheckMark } from '../../ui/fields/checkbox';
import { Card, Row } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { SPACE, TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface PreviewRowProps {
  row: ImportRow;
  onToggle(row: ImportRow): void;
  onOpen(row: ImportRow): void;
}

export const PreviewRow = memo(function PreviewRow({ row, onToggle, onOpen }: PreviewRowProps): ReactNode {
  const included = isIncluded(row);
  const isRead = row.date !== null && row.amountCents !== null;
  const title = isRead ? row.title : filledCells(row.line).join(' · ');
  const facts = [
    !included && placeOf(row),
    isRead && row.date && formatDate(row.date),
    included && CATEGORY_LABELS[row.category],
    isRead && row.contractor !== row.title && row.contractor,
    included && row.amountCents < 0 && 'Money back',
    included && row.estimated && 'Estimate',
  ];
  const note = row.leftOut === null ? row.flag : `Left out. ${row.leftOut}`;
  return (
    <Card flush style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={included}
        aria-label={`Import ${title}, ${placeOf(row)}`}
        onPress={() => onToggle(row)}
        style={styles.box}
      >
        <CheckMark checked={included} />
      </Touchable>
      <Touchable onPress={() => onOpen(row)} style={styles.body}>
        <Row wrap gap="none" align="flex-start" justify="space-between">
          <Text strong={included} numberOfLines={isRead ? undefined : 3} style={styles.title}>
            {title}
          </Text>
          {isRead && <Money strong={included} cents={row.amountCents} showCents />}
        </Row>
        <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
        {included && (
          <Row>
            <StandingBadge standing={row.standing} />
          </Row>
        )}
        {note !== null &&
          (row.flag === null ? <Text variant="secondary">{note}</Text> : <Notice tone="caution" message={note} />)}
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginTop: SPACE.sm },
  box: { width: TARGET_SIZE, alignItems: 'center', paddingTop: 13 },
  body: { flex: 1, gap: SPACE.xs, paddingVertical: 12, paddingRight: SPACE.md },
  title: { flexGrow: 1, flexBasis: '50%', paddingRight: SPACE.sm },
});
