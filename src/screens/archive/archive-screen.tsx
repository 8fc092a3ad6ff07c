import { Redirect } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { AccountContext, useSessionState } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { DownloadSection } from './download-section';
import { RestoreSection } from './restore-section';

/** Outside the signed-in routes, so that a device whose session the server refuses can still give up its records. */
export function ArchiveScreen(): ReactNode {
  const session = useSessionState();
  const scroll = useRef<ScrollView>(null);
  if (session.phase === 'signed_out') return <Redirect href="/sign-in" />;
  if (!('account' in session)) return null;
  const refused = session.phase === 'refused';
  return (
    <AccountContext key={session.account.userId} value={session.account}>
      <Screen title={refused ? 'Download your records' : 'Download or restore'} scrollRef={scroll}>
        {refused && (
          <Notice
            tone="caution"
            message="You are signed out, so the archive holds what is on this device. It names any receipt that is only on the server."
          />
        )}
        <DownloadSection scroll={scroll} />
        {!refused && <Divider />}
        {!refused && <RestoreSection scroll={scroll} />}
      </Screen>
    </AccountContext>
  );
}
