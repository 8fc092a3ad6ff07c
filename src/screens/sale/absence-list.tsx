import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';

import { absenceSchema, MAX_ABSENCES } from '../../core/records/sale-circumstances';
import { ABSENCE_REASONS } from '../../core/sale/circumstance-kinds';
import { BLANK_ABSENCE } from '../../core/sale/form/typed-sale';
import { Button } from '../../ui/button';
import { FormDate, FormSelect } from '../../ui/form/form-fields';
import { Column } from '../../ui/layout';
import { SPACE, useColors } from '../../ui/theme';
import { useToday } from '../shared/app-context';
import type { SalePartProps } from './use-sale-form';

const REASONS = absenceSchema.shape.reason.options.map((value) => ({ value, ...ABSENCE_REASONS[value] }));

export function AbsenceList({ control, person }: SalePartProps & { person: 'owner' | 'spouse' }): ReactNode {
  const today = useToday();
  const colors = useColors();
  const name = `${person}.absences` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  const isOwner = person === 'owner';
  const indented = { borderLeftWidth: 2, borderColor: colors.hairline, paddingLeft: SPACE.md };
  return (
    <>
      {fields.map(({ id }, index) => {
        const title = `${isOwner ? 'Time' : 'Spouse’s time'} away ${index + 1}`;
        return (
          <Column key={id} role="group" aria-label={title} style={indented}>
            <FormSelect control={control} name={`${name}.${index}.reason`} label="What happened" options={REASONS} />
            <FormDate
              control={control}
              name={`${name}.${index}.fromDate`}
              label="From"
              hint="A month and year will do."
              today={today}
            />
            <FormDate
              control={control}
              name={`${name}.${index}.toDate`}
              label="Until"
              hint="Leave it blank if this lasts until the sale."
              today={today}
            />
            {(fields.length > 1 || !isOwner) && (
              <Button kind="text" label="Remove" aria-label={`Remove: ${title}`} onPress={() => remove(index)} />
            )}
          </Column>
        );
      })}
      {fields.length < MAX_ABSENCES && (
        <Button
          icon={Plus}
          label={isOwner ? 'Add another period' : 'Add a time your spouse was away'}
          onPress={() => append(BLANK_ABSENCE, { shouldFocus: false })}
        />
      )}
    </>
  );
}
