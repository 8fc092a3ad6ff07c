import { Redirect, usePathname, useRouter } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { AccountContext, useAccountRecords, useSessionState } from '../shared/app-context';
import { ScreenStack } from './screen-stack';

export function AccountLayout(): ReactNode {
  const state = useSessionState();
  const pathname = usePathname();
  const [deepLink] = useState(state.phase !== 'signed_in' && pathname !== '/' ? { next: pathname } : {});
  if (state.phase !== 'signed_in') return <Redirect href={{ pathname: '/sign-in', params: deepLink }} />;
  return (
    <AccountContext key={state.account.userId} value={state.account}>
      <ScreenStack />
      <WizardForFirstHome atList={pathname === '/'} />
    </AccountContext>
  );
}

/** Offers the wizard once, and only when the server has said that there is no property, so that it can be left. */
function WizardForFirstHome({ atList }: { atList: boolean }): ReactNode {
  const router = useRouter();
  const count = useAccountRecords((records) =>
    records.known ? records.properties.size + records.unreadablePropertyCount : null,
  );
  const decided = useRef(false);
  useEffect(() => {
    if (count === null || decided.current) return;
    decided.current = true;
    if (count === 0 && atList) router.push('/homes/new');
  }, [count, atList, router]);
  return null;
}
