import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { FILING_STATUS_LABELS, type FilingStatus } from '../../core/records/filing-status';
import { countOf } from '../../core/text';
import { optionsOf } from '../../ui/fields/choice';
import { Select } from '../../ui/fields/select';
import { Card, Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Disclaimer, FailureNotice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { useAccount, useAccountEmail, useAccountRecords } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { SyncLine } from '../shared/sync-line';
import { useAction } from '../shared/use-action';
import { useSettings } from '../shared/use-settings';
import { SignOutOthersRow, SignOutRow } from './sign-out-rows';

export function SettingsScreen(): ReactNode {
  const router = useRouter();
  const email = useAccountEmail();
  const attentionCount = useAccountRecords((records) => records.needsAttention.length);
  const deletedCount = useAccountRecords((records) => records.recentlyDeleted.length);
  const itemsOrNone = (count: number): string => (count === 0 ? 'Nothing' : countOf(count, 'item'));
  return (
    <Screen title="Settings">
      <Column gap="sm">
        <Heading>Account</Heading>
        <RowGroup>
          <ListRow icon={Mail} title="Email address" detail={email} onPress={() => router.push('/settings/email')} />
          <ListRow icon={KeyRound} title="Change password" onPress={() => router.push('/settings/password')} />
          <SignOutOthersRow />
          <SignOutRow />
        </RowGroup>
      </Column>
      <Column gap="sm">
        <Heading>Preferences</Heading>
        <Preferences />
      </Column>
      <Column gap="sm">
        <Heading>Your records</Heading>
        <RowGroup>
          <ListRow icon={Download} title="Download or restore everything" onPress={() => router.push('/archive')} />
          <ListRow
            icon={TriangleAlert}
            title="Needs attention"
            detail={itemsOrNone(attentionCount)}
            onPress={() => router.push('/attention')}
          />
          <ListRow
            icon={Trash}
            title="Recently deleted"
            detail={itemsOrNone(deletedCount)}
            onPress={() => router.push('/deleted')}
          />
        </RowGroup>
        <SyncLine />
      </Column>
      <Disclaimer />
      <RowGroup>
        <ListRow
          icon={UserX}
          destructive
          title="Delete account"
          onPress={() => router.push('/settings/delete-account')}
        />
      </RowGroup>
    </Screen>
  );
}

function Preferences(): ReactNode {
  const account = useAccount();
  const settings = useSettings();
  const saving = useAction();
  const save = (defaultFilingStatus: FilingStatus): void => {
    void saving.run(() => account.save([{ table: 'settings', row: { ...settings, defaultFilingStatus } }]));
  };
  return (
    <Card>
      <Select
        label="Default filing status"
        hint="Offered when you add a property."
        options={optionsOf(FILING_STATUS_LABELS)}
        value={settings.defaultFilingStatus}
        onChange={save}
      />
      <FailureNotice message={saving.failure} />
      <Column gap="none">
        <Text strong>Currency</Text>
        <Text>US dollars (USD)</Text>
      </Column>
    </Card>
  );
}
