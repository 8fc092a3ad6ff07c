import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useRef, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../button';
import type { CalendarButtonProps } from './calendar-button';

// Safari on iOS ignores showPicker() and needs a tap on the input itself, so the input covers the button.
const TRANSPARENT_OVERLAY: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Opens the browser's date picker. */
export function CalendarButton({ initialDate, onPick }: CalendarButtonProps): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const openPicker = (): void => inputRef.current?.showPicker();
  return (
    <View>
      <IconButton icon={CalendarIcon} label="Open calendar" onPress={openPicker} />
      <input
        ref={inputRef}
        type="date"
        aria-hidden
        tabIndex={-1}
        value={initialDate ?? ''}
        onClick={openPicker}
        onChange={({ target }) => {
          if (target.value !== '') onPick(target.value);
        }}
        style={TRANSPARENT_OVERLAY}
      />
    </View>
  );
}
