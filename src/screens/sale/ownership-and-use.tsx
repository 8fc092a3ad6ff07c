import { memo, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { movingReasonSchema } from '../../core/records/sale-circumstances';
import { MOVING_REASONS } from '../../core/sale/circumstance-kinds';
import type { Exclusion } from '../../core/sale/exclusion';
import { exclusionTests } from '../../core/sale/exclusion-tests';
import { TWO_YEARS_IN_DAYS } from '../../core/sale/test-period';
import { Checkbox } from '../../ui/fields/checkbox';
import { FormChoice, FormDate } from '../../ui/form/form-fields';
import { Notice } from '../../ui/notice';
import { useToday } from '../shared/app-context';
import { ExclusionTestList } from './exclusion-test-list';
import { useLiveEstimate } from './live-estimate';
import { FormQuestion } from './question';
import type { SalePartProps } from './use-sale-form';

const REASONS = [
  ...movingReasonSchema.options.map((value) => ({ value, ...MOVING_REASONS[value] })),
  { value: null, label: 'None of these' },
];

/** The 2-of-5 confirmation, the tests that dates decide, and the partial exclusion when a test fails. */
export function OwnershipAndUse({ control }: SalePartProps): ReactNode {
  const { sale, exclusion } = useLiveEstimate();
  return <OwnershipAndUseFields control={control} exclusion={exclusion} isMet={sale.ownershipUseMet} />;
}

interface FieldsProps extends SalePartProps {
  exclusion: Exclusion;
  isMet: boolean;
}

const OwnershipAndUseFields = memo(function OwnershipAndUseFields({
  control,
  exclusion,
  isMet,
}: FieldsProps): ReactNode {
  const today = useToday();
  const { field } = useController({ control, name: 'ownershipUseMet' });
  const { spouse, barredBy, datesMeetTwoOfFive, decidedByDates } = exclusion;
  const isMainHome = barredBy !== 'never_main_home';
  const confirmation = (
    <Checkbox
      label={
        spouse
          ? 'One of us owned it, and we both lived there as our main home, for at least 2 of the last 5 years'
          : 'I owned it and lived there as my main home for at least 2 of the last 5 years'
      }
      hint={isMainHome ? describeDates(exclusion) : undefined}
      value={isMet}
      disabled={!isMainHome || decidedByDates || !datesMeetTwoOfFive}
      onChange={field.onChange}
    />
  );
  if (!isMainHome) return confirmation;

  const tests = exclusionTests(exclusion);
  const hasFailedTest = tests.some(({ passed }) => !passed);
  return (
    <>
      {confirmation}
      <FormQuestion
        control={control}
        name="givesMoveInDate"
        label="Work it out from dates?"
        hint="If you are not sure, or did not move in when you got it."
      >
        <FormDate
          control={control}
          name="owner.movedInDate"
          label="Date you moved in"
          hint="Add any later time away under the first question above."
          today={today}
        />
      </FormQuestion>
      {(decidedByDates || hasFailedTest) && <ExclusionTestList tests={tests} />}
      {!datesMeetTwoOfFive && (
        <Notice
          title="You may still qualify"
          message="Your reason for selling may bring part of the exclusion. Time on duty, in a care home or while an ex-spouse lived there can count too: add it under the first question above."
        />
      )}
      {hasFailedTest && (
        <FormChoice
          control={control}
          name="movingReason"
          label="What is your main reason for selling?"
          options={REASONS}
        />
      )}
    </>
  );
});

function describeDates({ datesMeetTwoOfFive, decidedByDates, ownedDays, owner }: Exclusion): string {
  if (datesMeetTwoOfFive) {
    return decidedByDates ? 'Your dates show that you meet this.' : 'Count back from the sale date.';
  }
  if (ownedDays < TWO_YEARS_IN_DAYS) return 'By the sale date you will have owned it for less than 2 years.';
  return `By these dates, ${owner.usedDays < TWO_YEARS_IN_DAYS ? 'you' : 'your spouse'} lived there for less than that.`;
}
