import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../shared/screen';

export function NotFoundScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen title="Not found" onBack={null}>
      <EmptyState
        drawing="search"
        title="There is nothing here"
        message="It may have been deleted, or the link may be wrong."
      >
        <Button kind="filled" label="Go to your properties" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
