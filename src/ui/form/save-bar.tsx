import type { ReactNode } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type * as z from 'zod';

import { Button } from '../button';
import { Row } from '../layout';
import { FailureNotice } from '../notice';
import { Text } from '../text';

interface SaveBarProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Save is disabled, with the reason, until the form's values pass this. */
  schema: z.ZodType;
  label?: string;
  cancelLabel?: string;
  busy?: boolean;
  failure?: string | null;
  onSave(): void;
  onCancel?(): void;
  /** A second way to save, such as "Save and add another". */
  also?: { label: string; onPress(): void };
}

/** A form's footer. */
export function SaveBar<Values extends FieldValues, Output>(props: SaveBarProps<Values, Output>): ReactNode {
  const {
    control,
    schema,
    label = 'Save',
    cancelLabel = 'Cancel',
    busy,
    failure = null,
    onSave,
    onCancel,
    also,
  } = props;
  const problem = schema.safeParse(useWatch({ control })).error?.issues[0]?.message;
  const blocked = problem !== undefined;
  return (
    <>
      <FailureNotice message={failure} />
      {blocked && <Text variant="caption" maxFontSize={22}>{`Not ready yet: ${problem}`}</Text>}
      <Row wrap>
        {onCancel && <Button kind="text" label={cancelLabel} onPress={onCancel} />}
        {also && <Button {...also} kind="text" disabled={blocked || busy} />}
        <Button kind="filled" label={label} disabled={blocked} busy={busy} onPress={onSave} style={styles.main} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1 },
});
