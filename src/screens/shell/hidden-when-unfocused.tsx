import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/**
 * In a browser, takes an unfocused screen out of view and out of the tab order, but keeps its layout. Under
 * `display: none` a list's rows measure 0 px, and FlashList then renders all of them.
 */
export function HiddenWhenUnfocused({ children }: { children: ReactNode }): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[styles.screen, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { visibility: 'hidden' } as ViewStyle,
});
