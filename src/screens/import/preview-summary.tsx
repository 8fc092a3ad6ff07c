import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isIncluded, type ImportRow } from '../../core/import/import-row';
import { formatMoney, sumCents } from '../../core/money';
import { countOf } from '../../core/text';
import { Text } from '../../ui/text';
import { SPACE, useColors } from '../../ui/theme';
import { FigureCard } from '../../ui/worksheet';

interface PreviewSummaryProps {
  fileName: string;
  rows: readonly ImportRow[];
}

export const PreviewSummary = memo(function PreviewSummary({ fileName, rows }: PreviewSummaryProps): ReactNode {
  const { hero } = useColors();
  const included = rows.filter(isIncluded);
  const improvements = included.filter((row) => row.standing === 'improvement');
  const total = `${countOf(included.length, 'expense')} in ${fileName}, for ${formatMoney(sumCents(included))} in all.`;
  const counted =
    improvements.length === 0
      ? 'None is marked as an improvement yet.'
      : `${countOf(improvements.length, 'is an improvement', 'are improvements')}.`;
  return (
    <FigureCard label="Improvements to import" cents={sumCents(improvements)}>
      <Text variant="secondary" color={hero.softInk} style={styles.detail}>
        {`${total} ${counted}`}
      </Text>
    </FigureCard>
  );
});

const styles = StyleSheet.create({
  detail: { paddingBottom: SPACE.sm },
});
