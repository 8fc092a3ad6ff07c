import type { ReactNode } from 'react';

import { formatMoney } from '../../core/money';
import type { SaleEstimate } from '../../core/records/sale-estimate';
import { Choice, optionsOf } from '../../ui/fields/choice';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Format } from './export-report';

const FORMAT_OPTIONS = optionsOf<Format>({ pdf: 'PDF', csv: 'CSV', both: 'Both' });

interface FormatChoiceProps {
  /** The saved estimate that the PDF will contain. */
  saleEstimate: SaleEstimate | null;
  value: Format;
  onChange(value: Format): void;
}

export function FormatChoice({ saleEstimate, value, onChange }: FormatChoiceProps): ReactNode {
  const pdfHint = saleEstimate
    ? `A report with your basis, each expense and your estimate for a sale at ${formatMoney(saleEstimate.salePriceCents)}.`
    : 'A report with your basis and each expense. To add a sale, save it under Sale estimate.';
  const hints: Record<Format, string> = {
    pdf: pdfHint,
    csv: 'A spreadsheet with one row for each expense.',
    both: `${pdfHint} A spreadsheet follows it.`,
  };
  return (
    <Column gap="sm">
      <Choice label="Format" layout="chips" options={FORMAT_OPTIONS} value={value} onChange={onChange} />
      <Text variant="secondary">{hints[value]}</Text>
    </Column>
  );
}
