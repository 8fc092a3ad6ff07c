import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Drawing, type DrawingName } from './drawing';
import { Column } from './layout';
import { Heading, Text } from './text';
import { SPACE, useColors } from './theme';

interface EmptyStateProps {
  drawing: DrawingName;
  title: string;
  message: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ drawing, title, message, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <Column align="center" style={styles.empty}>
      <Drawing name={drawing} />
      <Column gap="xs" style={styles.words}>
        <Heading center>{title}</Heading>
        <Text center color={colors.secondaryText}>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  empty: { alignSelf: 'center', width: '100%', maxWidth: 440, paddingVertical: SPACE.lg, paddingHorizontal: SPACE.sm },
  words: { alignSelf: 'stretch' },
});
