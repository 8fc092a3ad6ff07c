import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { firstDayOf } from '../../core/dates';
import { asksWhoSold } from '../../core/sale/form/read-circumstances';
import { spouseMatters } from '../../core/sale/household';
import { parseTypedDate } from '../../core/typed-date';
import { Choice, NO_OR_YES, optionsOf } from '../../ui/fields/choice';
import { FormCheckbox, FormChoice, FormDate } from '../../ui/form/form-fields';
import { Divider } from '../../ui/layout';
import { usePropertyRecords, useToday } from '../shared/app-context';
import { SpouseDeathRow } from '../spouse-death/spouse-death-row';
import { AbsenceList } from './absence-list';
import { Question } from './question';
import type { SalePartProps } from './use-sale-reading';

const SELLERS = optionsOf({
  both: 'We sold it together',
  owner: 'I did',
  spouse: 'My spouse did',
  each: 'We each sold a different home',
});

export function HouseholdQuestions({ control }: SalePartProps): ReactNode {
  const router = useRouter();
  const today = useToday();
  const { property } = usePropertyRecords();
  const [typedSaleDate, soldBy, neverLivedThere] = useWatch({
    control,
    name: ['saleDate', 'soldBy', 'spouse.neverLivedThere'],
  });
  const saleDate = parseTypedDate(typedSaleDate, today);
  const hasSpouse = spouseMatters(property, saleDate.ok ? firstDayOf(saleDate.value) : today);
  const spouseDied = property.history.spouseDeath !== null;
  const date = { control, today };
  return (
    <>
      <Question
        control={control}
        name="soldAnother"
        label="Did you sell another home in the last two years?"
        hint="It matters only if it was your main home and its gain went untaxed."
      >
        <FormDate {...date} name="priorSaleDate" label="Date of that sale" />
        {asksWhoSold(hasSpouse, soldBy) && (
          <FormChoice control={control} name="soldBy" label="Who sold it?" options={SELLERS} />
        )}
        {hasSpouse && soldBy === 'each' && (
          <FormDate {...date} name="spousePriorSaleDate" label="Date of your spouse’s sale" />
        )}
      </Question>

      <Divider />
      <Choice
        label="Has a spouse died?"
        hint="If so, your basis and your exclusion may both be higher."
        layout="chips"
        options={NO_OR_YES}
        value={spouseDied}
        onChange={(died) => died !== spouseDied && router.push(`/homes/${property.id}/spouse`)}
      />
      {spouseDied && <SpouseDeathRow />}

      {hasSpouse && (
        <Question
          control={control}
          name="spouseDiffers"
          label="Are your spouse’s dates different from yours?"
          hint="For example, one of you lived there or owned it before the other."
        >
          <FormCheckbox control={control} name="spouse.neverLivedThere" label="My spouse never lived there" />
          {!neverLivedThere && (
            <>
              <FormDate {...date} name="spouse.movedInDate" label="Date your spouse moved in" />
              <AbsenceList control={control} person="spouse" />
            </>
          )}
          <FormDate
            {...date}
            name="spouse.ownedSinceDate"
            label="Date your spouse got the home (optional)"
            hint="Only if they owned it before you did."
          />
        </Question>
      )}
    </>
  );
}
