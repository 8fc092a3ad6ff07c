import { parseISO } from 'date-fns/parseISO';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider, useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { calendarDateOf, type CalendarDate } from '../../core/dates';
import { Icon, type Glyph } from '../icon';
import { SPACE } from '../theme';

registerTranslation('en-US', en);

// The calendar asks Paper for its arrows by name, and the app ships no icon font.
const ARROWS: Record<string, Glyph> = {
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'menu-up': ChevronUp,
  'chevron-up': ChevronUp,
};
const PAPER_SETTINGS = {
  icon: ({ name }: { name: string }): ReactNode => <Icon glyph={ARROWS[name] ?? ChevronDown} />,
};

export function MonthCalendar({ date, onPick }: { date: CalendarDate; onPick(date: CalendarDate): void }): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.calendar}>
      <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
        <Calendar
          locale="en-US"
          mode="single"
          startYear={1900}
          endYear={2199}
          date={parseISO(date)}
          onChange={(picked) => picked.date && onPick(calendarDateOf(picked.date))}
        />
      </PaperProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 420, marginHorizontal: -SPACE.lg },
});
