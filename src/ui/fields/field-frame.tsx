import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '../icon';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { useColors } from '../theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label and hint above a control, and its error below. */
export function FieldFrame({ label, hint, error, style, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={style}>
      <Column gap="none">
        <Text strong>{label}</Text>
        {hint !== undefined && <Text variant="secondary">{hint}</Text>}
      </Column>
      {children}
      <FieldError error={error} />
    </Column>
  );
}

export function FieldError({ error }: { error?: string }): ReactNode {
  const colors = useColors();
  if (error === undefined) return null;
  return (
    <Row role="alert" gap="xs" align="flex-start">
      <Icon glyph={CircleAlert} color={colors.error} size={20} />
      <Text variant="secondary" color={colors.error}>
        {error}
      </Text>
    </Row>
  );
}
