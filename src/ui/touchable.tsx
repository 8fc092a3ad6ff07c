import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type AccessibilityProps,
  type PressableStateCallbackType,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TARGET_SIZE, useColors } from './theme';

export interface TouchableProps extends AccessibilityProps {
  onPress(): void;
  disabled?: boolean;
  /** Whether the background is an accent color, on which the default press overlay is not visible. */
  isFilled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** React Native for Web adds `hovered`. */
type InteractionState = PressableStateCallbackType & { hovered?: boolean };

/**
 * The base of everything that can be tapped: thumb-sized, shows the press, and works from the keyboard.
 * It does not use Paper's TouchableRipple, which parses colors on every render of every row.
 */
export function Touchable({
  role = 'button',
  disabled = false,
  isFilled,
  onPress,
  style,
  children,
  ...rest
}: TouchableProps): ReactNode {
  const { hoverOverlay, pressOverlay, filledPressOverlay } = useColors();
  const pressColor = isFilled ? filledPressOverlay : pressOverlay;
  // React Native for Web answers Space only on buttons, and it is the key for ticking a box.
  const pressOnSpace = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...rest}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: pressOnSpace })}
      // With React Native for Web's default delay, a tap shorter than 50 ms never shows as pressed.
      {...(Platform.OS === 'web' && { delayPressIn: 0 })}
      role={role}
      // Android re-enables a view for `false`, but not for `undefined`.
      disabled={disabled}
      // Only a foreground ripple is clipped to rounded corners.
      android_ripple={{ color: pressColor, foreground: true }}
      onPress={() => onPress()}
      style={({ hovered }: InteractionState) => [styles.target, hovered && { backgroundColor: hoverOverlay }, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && Platform.OS !== 'android' && <View style={[styles.overlay, { backgroundColor: pressColor }]} />}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The focus ring is drawn inside, where a card's edge cannot cut it off.
  target: { minHeight: TARGET_SIZE, minWidth: TARGET_SIZE, maxWidth: '100%', overflow: 'hidden', outlineOffset: -2 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
