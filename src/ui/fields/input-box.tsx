import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { RADIUS, SPACE, TARGET_SIZE, TYPE, useColors } from '../theme';
import { InputLine } from './input-line';

export interface InputBoxProps extends Omit<TextInputProps, 'style'> {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function InputBox({ invalid, leading, trailing, onFocus, onBlur, ...input }: InputBoxProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const activeColor = invalid ? colors.error : colors.primary;
  const paint = {
    backgroundColor: colors.surface,
    borderColor: invalid || focused ? activeColor : colors.outline,
    boxShadow: focused ? `0 0 0 1.5px ${activeColor}` : undefined,
  };
  const textInput = (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      aria-invalid={invalid}
      {...input}
      onFocus={(event) => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        leading ? styles.afterLeading : null,
        input.multiline && styles.multiline,
        { color: colors.text },
      ]}
    />
  );
  return (
    <View style={[styles.box, paint]}>
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      {input.multiline ? textInput : <InputLine>{textInput}</InputLine>}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS.control },
  leading: { paddingLeft: SPACE.md },
  // The box around it draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET_SIZE,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontSize: TYPE.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterLeading: { paddingLeft: SPACE.sm },
  multiline: { minHeight: TARGET_SIZE * 2, paddingVertical: 12, textAlignVertical: 'top' },
});
