import { Redirect } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { AccountContext, useAccountRecords, useSessionState } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { DownloadSection } from './download-section';
import { RestoreSection } from './restore-section';

/** Outside the authenticated routes, so that a device can export an account that the server no longer knows. */
export function ArchiveScreen(): ReactNode {
  const session = useSessionState();
  const hasSessionEnded = session.phase === 'refused' && session.reason === 'session_ended';
  if (session.phase === 'signed_out' || hasSessionEnded) return <Redirect href="/sign-in" />;
  if (!('account' in session)) return null;
  return (
    <AccountContext key={session.account.userId} value={session.account}>
      {session.phase === 'refused' ? <DownloadOnlyScreen /> : <DownloadAndRestoreScreen />}
    </AccountContext>
  );
}

function DownloadOnlyScreen(): ReactNode {
  const scroll = useRef<ScrollView>(null);
  return (
    <Screen title="Download your records" scrollRef={scroll}>
      <Notice
        tone="caution"
        message="You are signed out, so the archive holds what is on this device. It names any receipt that is only on the server."
      />
      <DownloadSection kind="filled" scroll={scroll} />
    </Screen>
  );
}

function DownloadAndRestoreScreen(): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const isAccountEmpty = useAccountRecords((records) => records.known && records.properties.size === 0);
  // Fixed on mount, so that the sections do not swap when a restore fills the account.
  const [isRestoreFirst] = useState(isAccountEmpty);
  const [PrimarySection, SecondarySection] = isRestoreFirst
    ? [RestoreSection, DownloadSection]
    : [DownloadSection, RestoreSection];
  return (
    <Screen title="Download or restore" scrollRef={scroll}>
      <PrimarySection kind="filled" scroll={scroll} />
      <Divider />
      <SecondarySection kind="outlined" scroll={scroll} />
    </Screen>
  );
}
