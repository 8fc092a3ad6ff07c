import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Selection } from '../../core/report/selection';
import { Select } from '../../ui/fields/select';
import { Row } from '../../ui/layout';

type Years = Pick<Selection, 'fromYear' | 'toYear'>;

interface YearRangeProps {
  /** Those with expenses, oldest first. */
  years: readonly number[];
  value: Years;
  onChange(value: Years): void;
}

/** Moving one end past the other takes the other along, so the range is never backwards. */
export function YearRange({ years, value: { fromYear, toYear }, onChange }: YearRangeProps): ReactNode {
  const options = years.map((year) => ({ value: year, label: String(year) }));
  return (
    <Row wrap gap="md" align="flex-start">
      <Select
        label="From year"
        options={[{ value: null, label: 'Earliest' }, ...options]}
        value={fromYear}
        onChange={(year) => onChange({ fromYear: year, toYear: toYear && Math.max(toYear, year ?? toYear) })}
        style={styles.half}
      />
      <Select
        label="To year"
        options={[{ value: null, label: 'Latest' }, ...[...options].reverse()]}
        value={toYear}
        onChange={(year) => onChange({ fromYear: fromYear && Math.min(fromYear, year ?? fromYear), toYear: year })}
        style={styles.half}
      />
    </Row>
  );
}

// With no flexBasis, a field whose text is enlarged wraps to its own row.
const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: 128 } });
