import { useMemo, type ReactNode } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';

import { useColors, useIsDark, type Colors } from './theme';

/** Gives Paper our colors in every role, or its purple shows through. */
export function PaperTheme({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const base = useIsDark() ? MD3DarkTheme : MD3LightTheme;
  const theme = useMemo(() => recolored(base, colors), [base, colors]);
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}

function recolored(base: MD3Theme, colors: Colors): MD3Theme {
  const { surface } = colors;
  return {
    ...base,
    colors: {
      ...base.colors,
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
