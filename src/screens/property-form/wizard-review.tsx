import type { ReactNode } from 'react';

import { ACQUISITION_KINDS } from '../../core/basis/acquisition-kinds';
import { adjustedBasis } from '../../core/basis/adjusted-basis';
import { formatDate } from '../../core/dates';
import { formatMoney } from '../../core/money';
import { propertyFieldsOf, type PropertyForm } from '../../core/property/property-form';
import { FILING_STATUS_LABELS } from '../../core/records/filing-status';
import { PROPERTY_TYPE_LABELS, type Property } from '../../core/records/property';
import { FormCheckbox } from '../../ui/form/form-fields';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Disclaimer } from '../../ui/notice';
import { FigureCard, Worksheet } from '../../ui/worksheet';
import type { PartProps } from './form-parts';
import { STEPS } from './steps';

interface WizardReviewProps extends PartProps {
  entered: PropertyForm;
  asksAcknowledgment: boolean;
  onChangeStep(index: number): void;
}

export function WizardReview({ control, entered, asksAcknowledgment, onChangeStep }: WizardReviewProps): ReactNode {
  const { home, purchase, taxes } = entered;
  const basis = adjustedBasis({ property: propertyFieldsOf(entered, null) as Property, expenses: [], adjustments: [] });
  const summaries = [
    [home.nickname, home.address, PROPERTY_TYPE_LABELS[home.type]],
    [
      ACQUISITION_KINDS[purchase.kind].label,
      formatDate(purchase.purchaseDate),
      formatMoney(purchase.purchasePriceCents),
    ],
    [`${formatMoney(basis.closingCostsCents)} counted`],
    [FILING_STATUS_LABELS[taxes.filingStatus], taxes.primaryResidence ? 'Main home' : 'Never your main home'],
  ];
  return (
    <>
      <FigureCard label="Starting basis" cents={basis.adjustedBasisCents}>
        <Worksheet onHero lines={basis.lines.filter(({ key }) => key !== 'improvements' && key !== 'adjusted-basis')} />
      </FigureCard>
      <Disclaimer />
      {asksAcknowledgment && (
        <FormCheckbox control={control} name="acknowledged" label="I understand that this is not tax advice" />
      )}
      <RowGroup>
        {STEPS.map(({ title }, index) => (
          <ListRow
            key={title}
            title={title}
            detail={summaries[index]?.filter(Boolean).join(' · ')}
            onPress={() => onChangeStep(index)}
          />
        ))}
      </RowGroup>
    </>
  );
}
