import { memo, type ReactNode } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type * as z from 'zod';

import { Button } from '../button';
import { Row } from '../layout';
import { FailureNotice } from '../notice';
import { Text } from '../text';

interface SaveActions {
  label?: string;
  cancelLabel?: string;
  busy?: boolean;
  failure?: string | null;
  onSave(): void;
  onCancel?(): void;
  /** A second way to save, such as "Save and add another". */
  also?: { label: string; onPress(): void };
}

interface SaveBarProps<Values extends FieldValues, Output> extends SaveActions {
  control: Control<Values, unknown, Output>;
  /** Save is disabled, with the reason, until the form's values pass this. */
  schema: z.ZodType;
}

/** A form's footer. */
export function SaveBar<Values extends FieldValues, Output>({
  control,
  schema,
  ...actions
}: SaveBarProps<Values, Output>): ReactNode {
  const problem = schema.safeParse(useWatch({ control })).error?.issues[0]?.message;
  return <SaveButtons {...actions} problem={problem} />;
}

/** Memoized, because `SaveBar` renders on every keystroke. */
const SaveButtons = memo(function SaveButtons(props: SaveActions & { problem: string | undefined }): ReactNode {
  const { problem, label = 'Save', cancelLabel = 'Cancel', busy, failure = null, onSave, onCancel, also } = props;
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
});

const styles = StyleSheet.create({
  main: { flexGrow: 1 },
});
