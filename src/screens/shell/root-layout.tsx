import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';

import { AppTheme } from '../../ui/app-theme';
import { Notice } from '../../ui/notice';
import { Page, PageBody } from '../../ui/page';
import { useColors, useIsDark } from '../../ui/theme';
import { ToastProvider } from '../../ui/toast';
import { useSessionState } from '../shared/app-context';
import { APP_NAME } from '../shared/window-title';
import { ScreenStack } from './screen-stack';

export function RootLayout(): ReactNode {
  return (
    <AppTheme>
      <NavigationTheme>
        <ToastProvider>
          <StatusBar style="auto" />
          <RootNavigator />
        </ToastProvider>
      </NavigationTheme>
    </AppTheme>
  );
}

function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const { background } = useColors();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const navigationTheme = useMemo(() => ({ ...base, colors: { ...base.colors, background } }), [base, background]);
  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}

function RootNavigator(): ReactNode {
  const state = useSessionState();
  const opening = state.phase === 'opening';
  useEffect(() => {
    if (!opening) SplashScreen.hide();
  }, [opening]);

  if (opening) return null;
  if (state.phase !== 'unavailable') return <ScreenStack />;
  return (
    <Page title={APP_NAME}>
      <PageBody>
        <Notice tone="danger" title="Your records could not be opened" message={state.message} />
      </PageBody>
    </Page>
  );
}
