import type { ReactNode } from 'react';

import { formatMoney } from '../../core/money';
import type { Exclusion } from '../../core/sale/exclusion';
import { linesBeforePrice } from '../../core/sale/plain-lines';
import type { SaleFigures } from '../../core/sale/sale-result';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { FigureCard, Worksheet } from '../../ui/worksheet';
import type { LiveEstimate } from './live-estimate';

interface TaxableGainCardProps extends Pick<LiveEstimate, 'blockingProblem' | 'exclusion'> {
  figures: SaleFigures;
}

export function TaxableGainCard({ figures, blockingProblem, exclusion }: TaxableGainCardProps): ReactNode {
  const { hero } = useColors();
  return (
    <FigureCard label="Estimated taxable gain" cents={blockingProblem ? null : figures.taxableCents}>
      <Text variant="secondary" color={hero.softInk}>
        {blockingProblem ? `To see it: ${blockingProblem.message}` : describeFigures(figures, exclusion)}
      </Text>
      <Worksheet onHero lines={blockingProblem ? linesBeforePrice(figures.basis.adjustedBasisCents) : figures.lines} />
    </FigureCard>
  );
}

function describeFigures({ gainCents, taxableCents, tax }: SaleFigures, { barredBy, limitCents }: Exclusion): string {
  if (taxableCents === 0) {
    return gainCents > 0
      ? 'The exclusion covers all of your gain, so there is no federal tax.'
      : 'There is no gain, so there is nothing to tax.';
  }
  if (barredBy === 'unconfirmed') {
    return 'This is before any exclusion. Answer the questions, then check the 2-of-5-years box if it is true.';
  }
  if (tax === null && barredBy === null && limitCents === 0) {
    return 'No exclusion applies so far. Your answers and your reason for selling can change that.';
  }
  if (tax === null) return 'This is the amount that gets taxed. The tax itself is a fraction of it.';
  return `This is the amount that gets taxed. The estimated tax on it is ${formatMoney(tax.totalCents)}.`;
}
