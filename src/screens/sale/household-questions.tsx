import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { firstDayOf } from '../../core/dates';
import { asksWhoSold } from '../../core/sale/form/read-circumstances';
import { hasCurrentOrLateSpouse } from '../../core/sale/household';
import { parseTypedDate } from '../../core/typed-date';
import { optionsOf } from '../../ui/fields/choice';
import { FormCheckbox, FormChoice, FormDate } from '../../ui/form/form-fields';
import { usePropertyRecords, useToday } from '../shared/app-context';
import { SpouseDeathRow } from '../shared/spouse-death-row';
import { AbsenceList } from './absence-list';
import { FormQuestion, Question } from './question';
import type { SalePartProps } from './use-sale-form';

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
  const [typedSaleDate, soldBy] = useWatch({ control, name: ['saleDate', 'soldBy'] });
  const saleDate = parseTypedDate(typedSaleDate, today);
  const hasSpouse = hasCurrentOrLateSpouse(property, saleDate.ok ? firstDayOf(saleDate.value) : today);
  const hasSpouseDied = property.history.spouseDeath !== null;
  return (
    <>
      <FormQuestion
        control={control}
        name="soldAnother"
        label="Did you sell another home in the last two years?"
        hint="Only a main home whose gain went untaxed."
      >
        <FormDate control={control} today={today} name="priorSaleDate" label="Date of that sale" />
        {asksWhoSold(hasSpouse, soldBy) && (
          <FormChoice control={control} name="soldBy" label="Who sold it?" options={SELLERS} />
        )}
        {hasSpouse && soldBy === 'each' && (
          <FormDate control={control} today={today} name="spousePriorSaleDate" label="Date of your spouse’s sale" />
        )}
      </FormQuestion>

      <Question
        label="Has a spouse died?"
        value={hasSpouseDied}
        onChange={(answer) => answer !== hasSpouseDied && router.push(`/homes/${property.id}/spouse`)}
      >
        <SpouseDeathRow />
      </Question>

      {hasSpouse && (
        <FormQuestion
          control={control}
          name="spouseDiffers"
          label="Are your spouse’s dates different from yours?"
          hint="If one of you lived there first, or was away alone."
        >
          <SpouseResidenceFields control={control} />
        </FormQuestion>
      )}
    </>
  );
}

function SpouseResidenceFields({ control }: SalePartProps): ReactNode {
  const today = useToday();
  const [neverLivedThere, wasAway, ownerAbsences] = useWatch({
    control,
    name: ['spouse.neverLivedThere', 'wasAway', 'owner.absences'],
  });
  const hasNonRentalAbsence = wasAway && ownerAbsences.some(({ reason }) => reason !== 'rented');
  return (
    <>
      <FormCheckbox control={control} name="spouse.neverLivedThere" label="My spouse never lived there" />
      {!neverLivedThere && (
        <>
          <FormDate control={control} today={today} name="spouse.movedInDate" label="Date your spouse moved in" />
          {hasNonRentalAbsence && (
            <FormCheckbox control={control} name="spouse.stayedHome" label="My spouse stayed there while I was away" />
          )}
          <AbsenceList control={control} person="spouse" />
        </>
      )}
      <FormDate
        control={control}
        today={today}
        name="spouse.ownedSinceDate"
        label="Date your spouse got the home (optional)"
        hint="Only if they owned it before you did."
      />
    </>
  );
}
