import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Option } from './choice';
import { Row } from '../layout';
import { Text } from '../text';
import { RADIUS, SPACE, useColors } from '../theme';
import { Touchable } from '../touchable';

interface SegmentedChoiceProps<Value> {
  'aria-label': string;
  /** A `symbol` is displayed in place of the label, which remains the accessible name. */
  options: readonly (Option<Value> & { symbol?: string })[];
  value: Value;
  onChange(value: Value): void;
}

/** A radio group narrow enough to sit beside its question or inside a field. */
export function SegmentedChoice<Value>({ options, value, onChange, ...group }: SegmentedChoiceProps<Value>): ReactNode {
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.positive.fill, borderColor: colors.primary };
  return (
    <Row {...group} role="radiogroup" gap="none" style={[styles.track, { backgroundColor: colors.background }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text strong={isSelected} color={isSelected ? colors.positive.ink : colors.secondaryText}>
              {option.symbol ?? option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.control },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 52,
    paddingHorizontal: SPACE.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
});
