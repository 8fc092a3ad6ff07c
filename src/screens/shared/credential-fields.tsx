import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { PASSWORD_ADVICE } from '../../core/credentials';
import { IconButton } from '../../ui/button';
import type { TextFieldProps } from '../../ui/fields/text-field';
import { FormText, type Bound } from '../../ui/form/form-fields';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export function FormEmail<V extends FieldValues, O>(props: Bound<TextFieldProps, V, O>): ReactNode {
  return <FormText {...AS_TYPED} inputMode="email" autoComplete="email" {...props} />;
}

export function FormPassword<V extends FieldValues, O>(props: Bound<TextFieldProps, V, O>): ReactNode {
  const [shown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={shown ? EyeOff : Eye}
      label={shown ? 'Hide what I type' : 'Show what I type'}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <FormText {...AS_TYPED} secureTextEntry={!shown} autoComplete="current-password" trailing={toggle} {...props} />
  );
}

export function FormNewPassword<V extends FieldValues, O>(props: Bound<TextFieldProps, V, O>): ReactNode {
  return <FormPassword hint={PASSWORD_ADVICE} autoComplete="new-password" {...props} />;
}
