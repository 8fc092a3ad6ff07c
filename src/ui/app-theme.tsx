import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme: importing either bundles the whole library.
import { DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { IsDarkContext, useColors, useIsDark, type Colors } from './theme';

export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  return (
    <IsDarkContext value={useColorScheme() === 'dark'}>
      <PaperTheme>{children}</PaperTheme>
    </IsDarkContext>
  );
}

/** Gives Paper our colors in every role, or its purple shows through. */
function PaperTheme({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const isDark = useIsDark();
  const theme = useMemo(() => createPaperTheme(isDark, colors), [isDark, colors]);
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}

function createPaperTheme(isDark: boolean, colors: Colors): MD3Theme {
  const { surface } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.positive.fill,
      onPrimaryContainer: colors.positive.ink,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.positive.fill,
      onSecondaryContainer: colors.positive.ink,
      background: colors.background,
      onBackground: colors.text,
      surface,
      onSurface: colors.text,
      surfaceVariant: colors.neutral.fill,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.positive.fill,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: colors.error,
      onError: colors.onError,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}
