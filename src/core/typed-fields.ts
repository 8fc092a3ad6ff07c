// Schemas from what a form holds (text) to what a record stores. Their messages appear beside the field.
import * as z from 'zod';

import { precisionOf, type CalendarDate, type PartialDate } from './dates';
import { formatMoney, parseTypedMoney } from './money';
import { failure, success, type Result } from './result';
import { cleanLine, cleanText, formatCount } from './text';
import { parseTypedDate } from './typed-date';

export type TypedField<Value> = z.ZodType<Value, string>;

export function typedField<Value>(parse: (text: string) => Result<Value>): TypedField<Value> {
  return z.string().transform((text, context) => {
    const parsed = parse(text);
    if (parsed.ok) return parsed.value;
    context.addIssue({ code: 'custom', message: parsed.message });
    return z.NEVER;
  });
}

/** A field left blank is stored as null. */
export function orBlank<Value>(field: TypedField<Value>): TypedField<Value | null> {
  return z
    .string()
    .transform((text) => (cleanText(text) === '' ? null : text))
    .pipe(field.nullable());
}

export const typedMoney: TypedField<number> = typedField(parseTypedMoney);

/** What a money field shows for a stored amount. The field draws the dollar sign itself. */
export function typedMoneyOf(cents: number | null): string {
  return cents === null ? '' : formatMoney(cents).slice(1);
}

export function typedPartialDate(today: CalendarDate): TypedField<PartialDate> {
  return typedField((text) => parseTypedDate(text, today));
}

export function typedDate(today: CalendarDate): TypedField<CalendarDate> {
  return typedPartialDate(today).refine((date) => precisionOf(date) === 'day', {
    message: 'Enter the whole date, like 6/15/2004.',
    abort: true,
  });
}

export function createPastDateField(today: CalendarDate): TypedField<CalendarDate> {
  return typedDate(today).refine((date) => date <= today, 'The date cannot be in the future.');
}

export function typedLine(maxLength: number, whenEmpty: string = 'Fill this in.'): TypedField<string> {
  return typedField((text) => {
    const line = cleanLine(text);
    return line === '' ? failure('empty', whenEmpty) : withinLength(line, maxLength);
  });
}

export function typedParagraphs(maxLength: number): TypedField<string | null> {
  return orBlank(typedField((text) => withinLength(cleanText(text), maxLength)));
}

function withinLength(text: string, maxLength: number): Result<string> {
  if (text.length <= maxLength) return success(text);
  return failure(
    'too_long',
    `Shorten this to ${formatCount(maxLength)} characters. It has ${formatCount(text.length)}.`,
  );
}
