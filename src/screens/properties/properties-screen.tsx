import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { useReturnToPickerBookmark } from '../attachments/picker-bookmark';
import { useAccountRecords } from '../shared/app-context';
import { AttentionBanner } from '../shared/attention-banner';
import { FirstSync } from '../shared/first-sync';
import { Screen } from '../shared/screen';
import { SettingsButton } from '../shared/settings-button';
import { SyncLine } from '../shared/sync-line';
import { usePullToSync } from '../shared/use-pull-to-sync';
import { DeviceNotices } from './device-notices';
import { PropertyCard } from './property-card';

export function PropertiesScreen(): ReactNode {
  useReturnToPickerBookmark();
  return (
    <Screen title="Properties" onBack={null} actions={<SettingsButton />} refresh={usePullToSync()}>
      <AttentionBanner />
      <DeviceNotices />
      <PropertyList />
    </Screen>
  );
}

function PropertyList(): ReactNode {
  const router = useRouter();
  const known = useAccountRecords((records) => records.known);
  const properties = useAccountRecords((records) => records.properties);
  const add = (): void => router.push('/homes/new');
  if (properties.size === 0 && !known) return <FirstSync />;
  if (properties.size === 0) {
    return (
      <EmptyState
        drawing="home"
        title="No homes yet"
        message="Add a home to keep its improvements and receipts, and to see its basis."
      >
        <Button kind="filled" icon={Plus} label="Add your first home" onPress={add} />
        <Button kind="text" label="Restore from an archive" onPress={() => router.push('/archive')} />
      </EmptyState>
    );
  }
  const newestFirst = [...properties.values()].sort((a, b) =>
    b.property.purchaseDate.localeCompare(a.property.purchaseDate),
  );
  return (
    <Column>
      {newestFirst.map((records) => (
        <PropertyCard key={records.property.id} records={records} />
      ))}
      <Button icon={Plus} label="Add property" onPress={add} />
      <SyncLine />
    </Column>
  );
}
