import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon } from '../icon';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { useColors } from '../theme';
import { useAnnouncement } from '../use-announcement';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends FieldProps {
  /** Element ids, for the control's `aria-describedby`. */
  hintId?: string;
  errorId?: string;
  children: ReactNode;
}

/** The label and hint above a control, and its error below. */
export function FieldFrame({ label, hint, hintId, error, errorId, style, children }: FieldFrameProps): ReactNode {
  return (
    <Column gap="sm" style={style}>
      <Column gap="none">
        <Text strong>{label}</Text>
        {hint !== undefined && (
          <Text id={hintId} variant="secondary">
            {hint}
          </Text>
        )}
      </Column>
      {children}
      <FieldError id={errorId} error={error} />
    </Column>
  );
}

export function FieldError({ id, error }: { id?: string; error?: string }): ReactNode {
  const colors = useColors();
  useAnnouncement(error);
  if (error === undefined) return null;
  return (
    <Row id={id} role="alert" gap="xs" align="flex-start">
      <Icon glyph={CircleAlert} color={colors.error} size={20} />
      <Text variant="secondary" color={colors.error}>
        {error}
      </Text>
    </Row>
  );
}
