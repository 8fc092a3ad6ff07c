import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { CLOSING_COSTS } from '../../core/basis/closing-costs';
import { typedClosingCost, type PropertyForm, type TypedPropertyForm } from '../../core/property/property-form';
import { FILING_STATUS_LABELS } from '../../core/records/filing-status';
import { PROPERTY_TYPE_LABELS } from '../../core/records/property';
import { NO_OR_YES, optionsOf } from '../../ui/fields/choice';
import { FormChoice, FormText } from '../../ui/form/form-fields';
import { CostLines } from '../shared/cost-lines';

export interface PartProps {
  control: Control<TypedPropertyForm, unknown, PropertyForm>;
}

export function HomePart({ control }: PartProps): ReactNode {
  return (
    <>
      <FormText
        control={control}
        name="home.nickname"
        label="Nickname"
        hint="Such as Maple Street, or The lake house."
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="home.address"
        label="Address (optional)"
        hint="It is printed on your reports."
        autoComplete="street-address"
      />
      <FormChoice
        control={control}
        name="home.type"
        label="Type"
        layout="chips"
        options={optionsOf(PROPERTY_TYPE_LABELS)}
      />
    </>
  );
}

export function ClosingCostsPart({ control }: PartProps): ReactNode {
  const { field } = useController({ control, name: 'closingCosts' });
  return (
    <CostLines catalog={CLOSING_COSTS} amountRule={typedClosingCost} lines={field.value} onChange={field.onChange} />
  );
}

export function TaxesPart({ control }: PartProps): ReactNode {
  return (
    <>
      <FormChoice
        control={control}
        name="taxes.filingStatus"
        label="Filing status"
        hint="As on your federal tax return."
        options={optionsOf(FILING_STATUS_LABELS)}
      />
      <FormChoice
        control={control}
        name="taxes.primaryResidence"
        label="Is it, or was it ever, your main home?"
        hint="Your primary residence is where you live most of the year. Answer Yes even if you have since moved out."
        layout="chips"
        options={NO_OR_YES}
      />
    </>
  );
}
