import { Stack } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { HiddenWhenUnfocused } from './hidden-when-unfocused';

const SCREEN_OPTIONS = {
  // Each screen draws its own title bar, whose text can wrap and grow.
  headerShown: false,
  // With any other presentation, the web navigator sets `display: none` on the screen below.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
} as const;

export const ScreenStack = memo(function ScreenStack(): ReactNode {
  return (
    <Stack
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <HiddenWhenUnfocused>{children}</HiddenWhenUnfocused>}
    />
  );
});
