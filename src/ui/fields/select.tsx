import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { RADIUS, SPACE, TARGET_SIZE, useColors } from '../theme';
import { Touchable } from '../touchable';
import type { ChoiceProps } from './choice';
import { FieldFrame } from './field-frame';
import { OptionDialog } from './option-dialog';

export interface SelectProps<Value> extends Omit<ChoiceProps<Value>, 'layout'> {
  placeholder?: string;
}

/** Shows the chosen option, and opens the list on a tap. A screen reader hears "Category: Roofing". */
export function Select<Value>({
  options,
  value,
  onChange,
  placeholder = 'Choose',
  ...field
}: SelectProps<Value>): ReactNode {
  const colors = useColors();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? placeholder;
  const paint = {
    backgroundColor: colors.surface,
    borderColor: field.error === undefined ? colors.outline : colors.error,
  };
  return (
    <FieldFrame {...field}>
      <Touchable aria-label={`${field.label}: ${chosen}`} onPress={() => setOpen(true)} style={[styles.box, paint]}>
        <Text>{chosen}</Text>
        <Icon glyph={ChevronDown} />
      </Touchable>
      {open && (
        <OptionDialog
          title={field.label}
          options={options}
          value={value}
          onPick={onChange}
          onDismiss={() => setOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
    minHeight: TARGET_SIZE + 2,
    paddingLeft: SPACE.md,
    paddingRight: 12,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
