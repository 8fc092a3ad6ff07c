import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AppTheme } from '../../ui/app-theme';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Page, PageBody } from '../../ui/page';
import { APP_NAME } from '../shared/window-title';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppTheme>
      <Page title={APP_NAME}>
        <PageBody>
          <EmptyState
            drawing="home"
            title="Something went wrong"
            message="Everything that you saved is still on this device."
          >
            <Button kind="filled" label="Try again" onPress={retry} />
          </EmptyState>
        </PageBody>
      </Page>
    </AppTheme>
  );
}
