import { useEffect, useState, type ReactNode } from 'react';

import { Text } from '../text';
import { FieldFrame, type FieldProps } from './field-frame';
import { InputBox, type InputBoxProps } from './input-box';

export interface TextFieldProps extends FieldProps, Omit<InputBoxProps, 'invalid'> {
  value: string;
  onChangeText(text: string): void;
}

const TYPING_PAUSE_MS = 900;

/** Half a date or address is no mistake, so an error waits for a pause in the typing. */
export function TextField({ label, hint, error, style, onChangeText, ...input }: TextFieldProps): ReactNode {
  const [keystrokes, setKeystrokes] = useState(0);
  useEffect(() => {
    if (keystrokes === 0) return undefined;
    const timer = setTimeout(() => setKeystrokes(0), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [keystrokes]);
  const shownError = keystrokes === 0 ? error : undefined;
  const type = (text: string): void => {
    const oneKey = Math.abs(text.length - input.value.length) === 1;
    setKeystrokes(oneKey && shownError === undefined ? keystrokes + 1 : 0);
    onChangeText(text);
  };
  return (
    <FieldFrame label={label} hint={hint} error={shownError} style={style}>
      <InputBox
        aria-label={label}
        accessibilityHint={hint}
        {...input}
        invalid={shownError !== undefined}
        onChangeText={type}
      />
    </FieldFrame>
  );
}

export function MoneyField(props: TextFieldProps): ReactNode {
  const sign = props.value.includes('$') ? undefined : <Text aria-hidden>$</Text>;
  return <TextField inputMode="decimal" autoComplete="off" leading={sign} {...props} />;
}
