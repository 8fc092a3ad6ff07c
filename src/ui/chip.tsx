import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { SPACE, TARGET_SIZE, useColors } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio';
  selected?: boolean;
  icon?: Glyph;
}

export function Chip({ label, role = 'button', selected = false, icon, ...rest }: ChipProps): ReactNode {
  const colors = useColors();
  const ink = selected ? colors.positive.ink : colors.text;
  const glyph = icon ?? (selected ? Check : undefined);
  const paint = {
    backgroundColor: selected ? colors.positive.fill : colors.surface,
    borderColor: selected ? colors.primary : colors.chipBorder,
  };
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.chip, paint]}
    >
      {glyph && <Icon glyph={glyph} color={ink} size={18} />}
      <Text variant="secondary" strong={selected} color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minWidth: 64,
    paddingHorizontal: 12,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: TARGET_SIZE / 2,
  },
});
