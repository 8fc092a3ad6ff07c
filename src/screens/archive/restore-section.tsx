import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';

import type { RestoreSummary } from '../../core/archive/restore-plan';
import { failure } from '../../core/result';
import { Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { JobButton, type JobButtonPlacement } from '../jobs/job-button';
import { useJob } from '../jobs/use-job';
import { useAccount, useServices } from '../shared/app-context';
import { RestoredNotice } from './restored-notice';

export function RestoreSection({ kind, scroll }: JobButtonPlacement): ReactNode {
  const account = useAccount();
  const services = useServices();
  const job = useJob<RestoreSummary>();

  async function pickAndRestore(): Promise<void> {
    const picked = await services.pickers.pickFiles('archive');
    if (picked.ok && picked.value.length === 0) return;
    await job.start(async (controls) => {
      if (!picked.ok) return picked;
      const [file, ...others] = picked.value;
      if (!file || others.length > 0) return failure('several', 'Choose one archive at a time.');
      const { restoreEverything } = await import('./archive-tasks');
      return restoreEverything(file, { account, services, ...controls });
    });
  }

  return (
    <>
      <Column gap="sm">
        <Heading>Bring a copy back</Heading>
        <Text>
          Choose a ZIP file that this app made. What is missing here is added, nothing is duplicated, and newer work is
          kept.
        </Text>
      </Column>
      <JobButton
        kind={kind}
        label="Restore from an archive"
        icon={ArchiveRestore}
        job={job}
        scroll={scroll}
        onPress={() => void pickAndRestore()}
        whenCanceled="The restore was canceled. Nothing was changed."
        whenDone={(summary) => <RestoredNotice {...summary} />}
      />
    </>
  );
}
