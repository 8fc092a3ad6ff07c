import CalendarIcon from 'lucide-react-native/icons/calendar';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { firstDayOf, type CalendarDate } from '../../core/dates';
import { parseTypedDate, typedDateOf } from '../../core/typed-date';
import { Button, IconButton } from '../button';
import { Dialog } from '../dialog';
import { Waiting } from '../progress';
import { TextField, type TextFieldProps } from './text-field';

const MonthCalendar = lazy(async () => ({ default: (await import('./month-calendar')).MonthCalendar }));

export interface DateFieldProps extends TextFieldProps {
  today: CalendarDate;
}

/** Typed first, since a date may be thirty years back. The calendar is for last week's. */
export function DateField({ today, onBlur, ...field }: DateFieldProps): ReactNode {
  const [picking, setPicking] = useState(false);
  const typed = parseTypedDate(field.value, today);
  const close = (): void => setPicking(false);
  return (
    <>
      <TextField
        placeholder="MM/DD/YYYY"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
        trailing={<IconButton icon={CalendarIcon} label="Open calendar" onPress={() => setPicking(true)} />}
        {...field}
        onBlur={(event) => {
          // Writing it out in full shows which century a two-digit year was taken for.
          if (typed.ok && typedDateOf(typed.value) !== field.value) field.onChangeText(typedDateOf(typed.value));
          onBlur?.(event);
        }}
      />
      {picking && (
        <Dialog title={field.label} onDismiss={close} actions={<Button label="Cancel" onPress={close} />}>
          <Suspense fallback={<Waiting label="Opening the calendar" />}>
            <MonthCalendar
              date={typed.ok ? firstDayOf(typed.value) : today}
              onPick={(date) => {
                field.onChangeText(typedDateOf(date));
                close();
              }}
            />
          </Suspense>
        </Dialog>
      )}
    </>
  );
}
