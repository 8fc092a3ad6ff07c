import * as z from 'zod';

import type { CalendarDate } from '../dates';
import { spouseDeathSchema, type SpouseDeath } from '../records/property-history';
import { typedDateOf } from '../typed-date';
import { orBlank, typedMoney, typedMoneyOf, createPastDateField } from '../typed-fields';

export interface TypedSpouseDeath {
  date: string;
  title: SpouseDeath['title'] | null;
  value: string;
  remarried: boolean;
}

export function typedSpouseDeathOf(death: SpouseDeath | null): TypedSpouseDeath {
  if (death === null) return { date: '', title: null, value: '', remarried: false };
  const { date, title, valueCents, remarried } = death;
  return { date: typedDateOf(date), title, value: typedMoneyOf(valueCents || null), remarried };
}

export function spouseDeathFormSchema(today: CalendarDate): z.ZodType<SpouseDeath, TypedSpouseDeath> {
  const { title } = spouseDeathSchema.shape;
  return z
    .custom<TypedSpouseDeath>()
    .transform((typed) => (typed.title === 'owner_alone' ? { ...typed, value: '' } : typed))
    .pipe(
      z.object({
        date: createPastDateField(today),
        title: title.nullable().pipe(z.enum(title.options, 'Choose who owned the home.')),
        value: orBlank(typedMoney),
        remarried: z.boolean(),
      }),
    )
    .refine((death) => death.title === 'owner_alone' || Boolean(death.value), {
      path: ['value'],
      message: 'Enter what the home was worth.',
    })
    .transform(({ value, ...death }) => ({ ...death, valueCents: value ?? 0 }));
}
