import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../icon';
import { Column } from '../layout';
import { Text } from '../text';
import { RADIUS, SPACE, useColors } from '../theme';
import { Touchable } from '../touchable';
import { FieldError, type FieldProps } from './field-frame';

type MarkRole = 'checkbox' | 'radio';

const MARKS = { checkbox: [Square, SquareCheck], radio: [Circle, CircleCheck] } as const;

/** The mark alone, for a list row that is itself the checkbox. */
export function CheckMark({ checked, role = 'checkbox' }: { checked: boolean; role?: MarkRole }): ReactNode {
  const colors = useColors();
  return <Icon glyph={MARKS[role][checked ? 1 : 0]} color={checked ? colors.primary : colors.outline} size={24} />;
}

export interface CheckboxProps extends FieldProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  role?: MarkRole;
}

export function Checkbox({
  label,
  hint,
  error,
  style,
  value,
  onChange,
  disabled,
  role = 'checkbox',
}: CheckboxProps): ReactNode {
  const colors = useColors();
  const idleFill = disabled ? colors.neutral.fill : colors.surface;
  const paint = {
    backgroundColor: value ? colors.positive.fill : idleFill,
    borderColor: value ? colors.primary : colors.hairline,
  };
  const ink = value ? colors.positive.ink : undefined;
  return (
    <Column gap="sm" style={style}>
      <Touchable
        role={role}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.row, paint]}
      >
        <CheckMark checked={value} role={role} />
        <Column gap="none" fill>
          <Text color={ink}>{label}</Text>
          {hint !== undefined && (
            <Text variant="secondary" color={ink}>
              {hint}
            </Text>
          )}
        </Column>
      </Touchable>
      <FieldError error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
