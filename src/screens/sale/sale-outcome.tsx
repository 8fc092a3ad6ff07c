import { useEffect, useMemo, type ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';

import { estimateSale } from '../../core/sale/estimate-sale';
import type { FieldProblem } from '../../core/sale/form/field-reader';
import type { TypedSale } from '../../core/sale/form/typed-sale';
import { linesBeforePrice } from '../../core/sale/plain-lines';
import type { SaleReferral } from '../../core/sale/sale-result';
import { Card } from '../../ui/layout';
import { Disclaimer, Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { FigureCard, Worksheet } from '../../ui/worksheet';
import { usePropertyRecords } from '../shared/app-context';
import { IncompleteNotice } from '../shared/incomplete-notice';
import { FindingsCard } from './findings-card';
import { PriceBar } from './price-bar';
import { RemarkText } from './remark-text';
import { ReportingCard } from './reporting-card';
import { TaxCard } from './tax-card';
import type { SaleForm } from './use-sale-form';
import { useSaleReading } from './use-sale-reading';

export function SaleOutcome({ form }: Pick<SaleForm, 'form'>): ReactNode {
  const { hero } = useColors();
  const records = usePropertyRecords();
  const { control } = form;
  const { sale, problems } = useSaleReading(control);
  useErrorsBesideFields(form, problems);
  const result = useMemo(() => estimateSale(records, sale), [records, sale]);
  if (result.kind === 'referral') return <Referral referral={result} />;

  // The tax fields sit inside the result, so a slip in one of them must not take the result away.
  const missing = problems.find(({ name }) => name !== 'income' && name !== 'stateRate');
  return (
    <>
      <IncompleteNotice />
      <FigureCard label="Estimated taxable gain" cents={missing ? null : result.taxableCents}>
        <Text variant="secondary" color={hero.softInk}>
          {missing
            ? `To see it: ${missing.message}`
            : 'This is the amount that gets taxed, not the tax. Tap a line to see why.'}
        </Text>
        <Worksheet onHero lines={missing ? linesBeforePrice(result.basis.adjustedBasisCents) : result.lines} />
      </FigureCard>
      {!missing &&
        result.warnings.map(({ key, title, text }) => <Notice key={key} tone="caution" title={title} message={text} />)}
      <Disclaimer />
      {!missing && (
        <>
          <PriceBar figures={result} />
          <TaxCard control={control} tax={result.tax} />
          <FindingsCard figures={result} />
          <ReportingCard control={control} reporting={result.reporting} />
        </>
      )}
    </>
  );
}

/** The form checks only the field being typed in, but one date can make another wrong, or right again. */
function useErrorsBesideFields({ trigger, clearErrors }: SaleForm['form'], problems: readonly FieldProblem[]): void {
  const wrongNames = problems.flatMap(({ name, blank }) => (blank ? [] : name)).join();
  useEffect(() => {
    if (wrongNames === '') return undefined;
    const names = wrongNames.split(',') as FieldPath<TypedSale>[];
    void trigger(names);
    return () => clearErrors(names);
  }, [trigger, clearErrors, wrongNames]);
}

function Referral({ referral }: { referral: SaleReferral }): ReactNode {
  return (
    <Card>
      <Heading>This sale needs a tax professional</Heading>
      {referral.referrals.map((remark) => (
        <RemarkText key={remark.key} remark={remark} />
      ))}
      <Text>
        A figure from this app could mislead you. The report on the Export tab has the records that they will need.
      </Text>
      <Disclaimer />
    </Card>
  );
}
