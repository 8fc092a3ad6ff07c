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
import { Question } from './question';
import type { SalePartProps } from './use-sale-reading';

export function QuestionsCard({ control }: SalePartProps): ReactNode {
  const wasRented = useWatch({ control, name: 'owner.absences' }).some(({ reason }) => reason === 'rented');
  return (
    <Card>
      <Column gap="none">
        <Heading>A few questions</Heading>
        <Text variant="secondary">For most owners every answer is No. A Yes can change the tax a great deal.</Text>
      </Column>
      <Question
        control={control}
        name="wasAway"
        label="Was it ever rented out, a second home or empty?"
        hint="Also say Yes if you moved out, or were away on duty or in care. Vacations do not count."
      >
        <AbsenceList control={control} person="owner" />
        {wasRented && <DepreciationPrompt use="rental" />}
      </Question>
      <Question
        control={control}
        name="homeOffice"
        label="Did you claim a home office?"
        hint="Also say Yes if you rented out a room while you lived there."
      >
        <DepreciationPrompt use="office" />
      </Question>
      <Question
        control={control}
        name="hasUnit"
        label="Is part of it a separate rental or business unit?"
        hint="Such as half of a duplex. Say No if that part was your own home for two of the past five years."
      >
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
      </Question>
      <HouseholdQuestions control={control} />
      <Question
        control={control}
        name="isSpecial"
        label="Is anything else unusual?"
        hint="A like-kind exchange, a foreclosure, payment in installments, land sold apart, or a co-owner’s death."
      >
        <SpecialSales control={control} />
      </Question>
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
