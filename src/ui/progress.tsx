import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from './button';
import { Column } from './layout';
import { Text } from './text';
import { SPACE, useColors } from './theme';

/** A share of a whole, from 0 to 1. The figure that it stands for is printed beside it. */
export function Bar({ fraction }: { fraction: number }): ReactNode {
  const colors = useColors();
  const percent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View style={[styles.bar, { backgroundColor: colors.neutral.fill }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

interface ProgressProps {
  label: string;
  fraction: number;
  onCancel?(): void;
}

export function Progress({ label, fraction, onCancel }: ProgressProps): ReactNode {
  return (
    <Column gap="sm">
      <Text>{label}</Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
      >
        <Bar fraction={fraction} />
      </View>
      {onCancel && <Button label="Cancel" onPress={onCancel} />}
    </Column>
  );
}

/** A wait of unknown length. */
export function Waiting({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return (
    <Column role="status" align="center" style={styles.waiting}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text variant="secondary" center>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: SPACE.sm, borderRadius: SPACE.xs },
  waiting: { padding: SPACE.xl },
});
