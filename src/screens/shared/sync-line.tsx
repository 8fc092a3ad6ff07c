import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { countOf } from '../../core/text';
import type { SyncStatus } from '../../data/account';
import { Icon, type Glyph } from '../../ui/icon';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAccount, useAccountRecords, useSyncStatus } from './app-context';

/** The sync state in words. A tap syncs now. */
export function SyncLine(): ReactNode {
  const account = useAccount();
  const refused = useAccountRecords((records) => records.needsAttention.some((item) => item.kind === 'refused'));
  const [icon, words] = useSyncStatus(useShallow((status) => describe(status, refused)));
  return (
    <Touchable accessibilityHint="Syncs now" onPress={() => void account.sync()} style={styles.line}>
      <Icon glyph={icon} size={20} />
      <Text variant="secondary">{words}</Text>
    </Touchable>
  );
}

function describe(
  { phase, problem, pendingChangeCount, unsentFileCount }: SyncStatus,
  refused: boolean,
): [Glyph, string] {
  const unsent = [
    pendingChangeCount > 0 && countOf(pendingChangeCount, 'change'),
    unsentFileCount > 0 && countOf(unsentFileCount, 'file'),
  ]
    .filter(Boolean)
    .join(' and ');
  if (phase === 'offline')
    return [
      CloudOff,
      `Saved on this device. ${unsent ? `${unsent} will sync when you are online.` : 'You are offline.'}`,
    ];
  if (phase === 'failing') return [CloudAlert, `Saved on this device, but not synced. ${problem ?? ''}`];
  if (pendingChangeCount > 0) return [RefreshCw, `Saved on this device. Syncing ${unsent}.`];
  if (unsent) return [RefreshCw, `${unsent} not uploaded yet. ${problem ?? ''}`];
  return refused ? [CloudAlert, 'Synced, except for what needs your attention'] : [CloudCheck, 'All changes synced'];
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.xs },
});
