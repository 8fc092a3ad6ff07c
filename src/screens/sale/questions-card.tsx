import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { specialSaleSchema } from '../../core/records/sale-circumstances';
import { SPECIAL_SALES } from '../../core/sale/circumstance-kinds';
import { Checkbox } from '../../ui/fields/checkbox';
import { FormMoney, FormText } from '../../ui/form/form-fields';
import { Card, Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { AbsenceList } from './absence-list';
import { DepreciationPrompt } from './depreciation-prompt';
import { HouseholdQuestions } from './household-questions';
import { FormQuestion } from './question';
import type { SalePartProps } from './use-sale-form';

export function QuestionsCard({ control }: SalePartProps): ReactNode {
  const wasRented = useWatch({ control, name: 'owner.absences' }).some(({ reason }) => reason === 'rented');
  return (
    <Card>
      <Column gap="none">
        <Heading>A few questions</Heading>
        <Text variant="secondary">Most owners answer No to all. A Yes can change the tax a great deal.</Text>
      </Column>
      <FormQuestion
        control={control}
        name="wasAway"
        label="Was it ever rented out, a second home or empty?"
        hint="Include time since moving out, on duty or in care."
      >
        <Text variant="secondary">
          If you rented it out while away on duty, for work or health, or in care, add one period for the rental and one
          for your reason. The reason can lower your tax.
        </Text>
        <AbsenceList control={control} person="owner" />
        {wasRented && <DepreciationPrompt use="rental" />}
      </FormQuestion>
      <FormQuestion control={control} name="homeOffice" label="Did you claim a home office?" hint="Or rent out a room.">
        <DepreciationPrompt use="office" />
      </FormQuestion>
      <FormQuestion
        control={control}
        name="hasUnit"
        label="Is part of it a separate rental or business unit?"
        hint="Such as half of a duplex."
      >
        <Text variant="secondary">Answer No if that part was your own home for two of the past five years.</Text>
        <FormText
          control={control}
          name="unitShare"
          label="The unit’s share of the property"
          hint="As you split it on your tax returns, like 50% or 1/3."
        />
        <FormMoney
          control={control}
          name="unitCost"
          label="The unit’s own cost (optional)"
          hint="Its part of your basis before depreciation, if that is more or less than its share."
        />
        <DepreciationPrompt use="unit" />
      </FormQuestion>
      <HouseholdQuestions control={control} />
      <FormQuestion
        control={control}
        name="isSpecial"
        label="Is anything else unusual?"
        hint="An exchange, a foreclosure, installments, land sold apart, a change of co-owners, or the gift of a rental."
      >
        <SpecialSales control={control} />
      </FormQuestion>
    </Card>
  );
}

function SpecialSales({ control }: SalePartProps): ReactNode {
  const { value, onChange } = useController({ control, name: 'specialSales' }).field;
  return (
    <Column gap="sm">
      {specialSaleSchema.options.map((kind) => (
        <Checkbox
          key={kind}
          label={SPECIAL_SALES[kind].label}
          value={value.includes(kind)}
          onChange={(applies) => onChange(applies ? [...value, kind] : value.filter((other) => other !== kind))}
        />
      ))}
    </Column>
  );
}
