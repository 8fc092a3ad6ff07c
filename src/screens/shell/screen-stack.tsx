import { Stack } from 'expo-router';
import { memo, type ReactNode } from 'react';

/** Each screen draws its own title bar, whose text can wrap and grow. */
export const ScreenStack = memo(function ScreenStack(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
});
