import type { KeyboardEvent, ReactNode } from 'react';
import { Platform, StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { TARGET_SIZE } from './theme';

export interface TouchableProps extends AccessibilityProps {
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be tapped: thumb-sized, shows the press, and works from the keyboard. */
export function Touchable({ role = 'button', onPress, style, children, ...rest }: TouchableProps): ReactNode {
  // React Native for Web answers Space only on buttons, and it is the key for ticking a box.
  const pressOnSpace = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || rest.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <TouchableRipple
      {...rest}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      role={role}
      borderless
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  // The focus ring is drawn inside, where a card's edge cannot cut it off.
  target: { minHeight: TARGET_SIZE, minWidth: TARGET_SIZE, maxWidth: '100%', outlineOffset: -2 },
});
