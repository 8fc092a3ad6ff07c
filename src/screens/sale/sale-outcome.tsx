import { memo, useDeferredValue, type ReactNode } from 'react';

import type { Remark, SaleFigures } from '../../core/sale/sale-result';
import { Card } from '../../ui/layout';
import { Disclaimer, Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { IncompleteNotice } from '../shared/incomplete-notice';
import { useLiveEstimate, type LiveEstimate } from './live-estimate';
import { PriceBar } from './price-bar';
import { RemarkText } from './remark-text';
import { ReportingCard } from './reporting-card';
import { TaxCard } from './tax-card';
import { TaxableGainCard } from './taxable-gain-card';
import { useCrossFieldErrors } from './use-cross-field-errors';
import type { SaleForm, SalePartProps } from './use-sale-form';

export function SaleOutcome({ form }: Pick<SaleForm, 'form'>): ReactNode {
  const estimate = useLiveEstimate();
  useCrossFieldErrors(form, estimate.problems);
  // A keystroke paints the field and `ResultLink` first, and these cards in a later frame.
  const deferredEstimate = useDeferredValue(estimate);
  // Changed records are not deferred, or returning to this tab would first paint the gain from before an edit.
  const hasSameRecords = deferredEstimate.records === estimate.records;
  return <OutcomeCards control={form.control} estimate={hasSameRecords ? deferredEstimate : estimate} />;
}

const OutcomeCards = memo(function OutcomeCards({
  control,
  estimate,
}: SalePartProps & { estimate: LiveEstimate }): ReactNode {
  const { result, problems, blockingProblem, exclusion } = estimate;
  if (result.kind === 'referral') return <ReferralCard referrals={result.referrals} />;

  const isComplete = blockingProblem === undefined;
  return (
    <>
      <IncompleteNotice />
      <TaxableGainCard figures={result} blockingProblem={blockingProblem} exclusion={exclusion} />
      {isComplete &&
        result.warnings.map(({ key, title, text }) => <Notice key={key} tone="caution" title={title} message={text} />)}
      <Disclaimer />
      {isComplete && <DetailCards control={control} figures={result} hasTaxFieldError={problems.length > 0} />}
    </>
  );
});

interface DetailCardsProps extends SalePartProps {
  figures: SaleFigures;
  hasTaxFieldError: boolean;
}

function DetailCards({ control, figures, hasTaxFieldError }: DetailCardsProps): ReactNode {
  return (
    <>
      <PriceBar figures={figures} />
      {(figures.taxableCents > 0 || hasTaxFieldError) && <TaxCard control={control} tax={figures.tax} />}
      <Card>
        <Heading>Before you decide</Heading>
        {figures.aids.map((aid) => (
          <RemarkText key={aid.key} remark={aid} />
        ))}
      </Card>
      <ReportingCard control={control} reporting={figures.reporting} />
    </>
  );
}

function ReferralCard({ referrals }: { referrals: readonly Remark[] }): ReactNode {
  return (
    <Card>
      <Heading>This sale needs a tax professional</Heading>
      {referrals.map((remark) => (
        <RemarkText key={remark.key} remark={remark} />
      ))}
      <Text>
        A figure from this app could mislead you. The report on the Export tab has the records that they will need.
      </Text>
      <Disclaimer />
    </Card>
  );
}
