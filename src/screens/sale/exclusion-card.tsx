import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { movingReasonSchema } from '../../core/records/sale-circumstances';
import { MOVING_REASONS } from '../../core/sale/circumstance-kinds';
import type { Exclusion } from '../../core/sale/exclusion';
import { TWO_YEARS_IN_DAYS } from '../../core/sale/test-period';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/fields/checkbox';
import { FormCheckbox, FormChoice, FormDate } from '../../ui/form/form-fields';
import { Card, Column } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { usePropertyRecords, useToday } from '../shared/app-context';
import { usePropertyChange } from './use-property-change';
import { useSaleReading, type SalePartProps } from './use-sale-reading';

const REASONS = [
  ...movingReasonSchema.options.map((value) => ({ value, ...MOVING_REASONS[value] })),
  { value: null, label: 'None of these' },
];

export function ExclusionCard({ control }: SalePartProps): ReactNode {
  const { property } = usePropertyRecords();
  return (
    <Card>
      <Column gap="none">
        <Heading>The exclusion</Heading>
        <Text variant="secondary">
          Up to $250,000 of the gain on a main home goes untaxed, or $500,000 for a couple.
        </Text>
      </Column>
      <TwoOfFive control={control} />
      {!property.primaryResidence && <NeverMainHome />}
    </Card>
  );
}

function TwoOfFive({ control }: SalePartProps): ReactNode {
  const today = useToday();
  const { sale, exclusion } = useSaleReading(control);
  const { field } = useController({ control, name: 'ownershipUseMet' });
  const givesMoveInDate = useWatch({ control, name: 'givesMoveInDate' });
  const { owner, spouse, barredBy, datesMeetTwoOfFive, decidedByDates } = exclusion;
  const isMainHome = barredBy !== 'never_main_home';
  return (
    <>
      <Checkbox
        label={
          spouse
            ? 'One of us owned it, and we both lived there as our main home, for at least 2 of the last 5 years'
            : 'I owned it and lived there as my main home for at least 2 of the last 5 years'
        }
        hint={isMainHome ? whatDatesSay(exclusion) : undefined}
        value={sale.ownershipUseMet}
        disabled={!isMainHome || decidedByDates || !datesMeetTwoOfFive}
        onChange={field.onChange}
      />
      {isMainHome && (
        <FormCheckbox
          control={control}
          name="givesMoveInDate"
          label="Work it out from the date I moved in"
          hint="If you are not sure, or moved in before or long after it became yours."
        />
      )}
      {givesMoveInDate && (
        <FormDate control={control} name="owner.movedInDate" label="Date you moved in" today={today} />
      )}
      {isMainHome && !datesMeetTwoOfFive && (
        <Notice
          title="You may still qualify"
          message="Time on military duty, in a care home or while an ex-spouse lived there can count: add it under the first question above. Or your reason for selling may bring a partial exclusion."
        />
      )}
      {isMainHome && !(owner.meetsTests && (spouse ?? owner).meetsTests) && (
        <FormChoice
          control={control}
          name="movingReason"
          label="What is your main reason for selling?"
          options={REASONS}
        />
      )}
    </>
  );
}

function whatDatesSay({ datesMeetTwoOfFive, decidedByDates, ownedDays, owner }: Exclusion): string {
  if (datesMeetTwoOfFive) {
    return decidedByDates ? 'Your dates show that you meet this.' : 'Count back from the sale date.';
  }
  if (ownedDays < TWO_YEARS_IN_DAYS) return 'By the sale date you will have owned it for less than 2 years.';
  return `By these dates, ${owner.usedDays < TWO_YEARS_IN_DAYS ? 'you' : 'your spouse'} lived there for less than that.`;
}

function NeverMainHome(): ReactNode {
  const { change, failure } = usePropertyChange();
  return (
    <>
      <Notice
        title="This is recorded as never your main home"
        message="So there is no exclusion. If you did live there, it can still apply after you have moved out."
      >
        <Button label="It is or was my main home" onPress={() => change({ primaryResidence: true })} />
      </Notice>
      <FailureNotice message={failure} />
    </>
  );
}
