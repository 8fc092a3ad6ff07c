import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PropertyContext, useAccountRecords } from '../shared/app-context';
import { FirstSync } from '../shared/first-sync';
import { Screen } from '../shared/screen';
import { APP_NAME } from '../shared/window-title';
import { NotFoundScreen } from './not-found-screen';
import { ScreenStack } from './screen-stack';

export function PropertyLayout(): ReactNode {
  const { propertyId } = useLocalSearchParams<{ propertyId: string }>();
  const known = useAccountRecords((account) => account.known);
  const records = useAccountRecords((account) => account.properties.get(propertyId));
  if (records) {
    return (
      <PropertyContext key={propertyId} value={records}>
        <ScreenStack />
      </PropertyContext>
    );
  }
  if (known) return <NotFoundScreen />;
  return (
    <Screen title={APP_NAME} onBack={null}>
      <FirstSync />
    </Screen>
  );
}
