import { useEffect, useId, useState, type ReactNode } from 'react';

import { parseTypedMoney } from '../../core/money';
import { typedMoneyOf } from '../../core/typed-fields';
import { Text } from '../text';
import { FieldFrame, type FieldProps } from './field-frame';
import { InputBox, type InputBoxProps } from './input-box';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'invalid'> {
  value: string;
  /** Replaces `value` on blur, to show how it was parsed: a two-digit year's century, an amount's thousands. */
  formattedValue?: string;
  onChangeText(text: string): void;
}

const TYPING_PAUSE_MS = 900;

/** Half a date or address is no mistake, so an error waits for a pause in the typing. */
export function TextField({
  label,
  hint,
  error,
  style,
  formattedValue,
  onChangeText,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const hintId = useId();
  const errorId = useId();
  const [keystrokeCount, setKeystrokeCount] = useState(0);
  useEffect(() => {
    if (keystrokeCount === 0) return undefined;
    const timer = setTimeout(() => setKeystrokeCount(0), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [keystrokeCount]);
  const shownError = keystrokeCount === 0 ? error : undefined;
  const handleChangeText = (text: string): void => {
    const isSingleKeystroke = Math.abs(text.length - input.value.length) === 1;
    setKeystrokeCount(isSingleKeystroke && shownError === undefined ? keystrokeCount + 1 : 0);
    onChangeText(text);
  };
  const handleBlur: TextFieldProps['onBlur'] = (event) => {
    if (formattedValue !== undefined && formattedValue !== input.value) onChangeText(formattedValue);
    onBlur?.(event);
  };
  return (
    <FieldFrame label={label} hint={hint} hintId={hintId} error={shownError} errorId={errorId} style={style}>
      <InputBox
        aria-label={label}
        aria-describedby={shownError === undefined ? hint && hintId : errorId}
        accessibilityHint={shownError ?? hint}
        {...input}
        invalid={shownError !== undefined}
        onChangeText={handleChangeText}
        onBlur={handleBlur}
      />
    </FieldFrame>
  );
}

export function MoneyField(props: TextFieldProps): ReactNode {
  const sign = props.value.includes('$') ? undefined : <Text aria-hidden>$</Text>;
  const parsed = parseTypedMoney(props.value);
  return (
    <TextField
      inputMode="decimal"
      // The iOS number pad has no return key. This adds a Done bar above it.
      enterKeyHint="done"
      autoComplete="off"
      leading={sign}
      formattedValue={parsed.ok ? typedMoneyOf(parsed.value) : undefined}
      {...props}
    />
  );
}
