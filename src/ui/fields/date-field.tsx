import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { firstDayOf, type CalendarDate } from '../../core/dates';
import { parseTypedDate, typedDateOf } from '../../core/typed-date';
import { CalendarButton } from './calendar-button';
import { TextField, type TextFieldProps } from './text-field';

export interface DateFieldProps extends TextFieldProps {
  today: CalendarDate;
}

/** A text input, since a date may be thirty years back, with a date picker for recent dates. */
export function DateField({ today, ...field }: DateFieldProps): ReactNode {
  const parsed = parseTypedDate(field.value, today);
  const calendarButton = (
    <CalendarButton
      title={field.label}
      initialDate={parsed.ok ? firstDayOf(parsed.value) : null}
      onPick={(date) => field.onChangeText(typedDateOf(date))}
    />
  );
  return (
    <TextField
      placeholder="MM/DD/YYYY"
      autoComplete="off"
      autoCorrect={false}
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
      trailing={calendarButton}
      formattedValue={parsed.ok ? typedDateOf(parsed.value) : undefined}
      {...field}
    />
  );
}
