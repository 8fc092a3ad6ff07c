import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { calendarDateOf, type CalendarDate } from '../../core/dates';
import { Button, IconButton } from '../button';
import { Dialog } from '../dialog';
import { SPACE, useColors } from '../theme';

export interface CalendarButtonProps {
  title: string;
  /** Null opens the picker at the current date. */
  initialDate: CalendarDate | null;
  onPick(date: CalendarDate): void;
}

/** Opens the system's date picker. Android provides a whole dialog, and iOS only the calendar view. */
export function CalendarButton(props: CalendarButtonProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        value: toPickerDate(props.initialDate),
        onValueChange: (_event, date) => props.onPick(calendarDateOf(date)),
      });
    } else {
      setIsDialogOpen(true);
    }
  }

  return (
    <>
      <IconButton icon={CalendarIcon} label="Open calendar" onPress={openPicker} />
      {isDialogOpen && <IosCalendarDialog {...props} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

/** The calendar also emits a value when its month or year changes, so the date is applied only on Done. */
function IosCalendarDialog({
  title,
  initialDate,
  onPick,
  onClose,
}: CalendarButtonProps & { onClose(): void }): ReactNode {
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState(() => toPickerDate(initialDate));

  function applyDate(): void {
    onPick(calendarDateOf(selectedDate));
    onClose();
  }

  const actions = (
    <>
      <Button label="Cancel" onPress={onClose} />
      <Button kind="filled" label="Done" onPress={applyDate} />
    </>
  );
  return (
    <Dialog title={title} onDismiss={onClose} actions={actions}>
      <DateTimePicker
        display="inline"
        value={selectedDate}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.calendar}
      />
    </Dialog>
  );
}

function toPickerDate(date: CalendarDate | null): Date {
  return date === null ? new Date() : parseISO(date);
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center', marginHorizontal: -SPACE.lg },
});
