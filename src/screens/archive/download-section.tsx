import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { incompleteWarning } from '../../core/report/incomplete';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { HandedOverNotice } from '../jobs/handed-over-notice';
import { JobButton, type JobButtonPlacement } from '../jobs/job-button';
import { useJob } from '../jobs/use-job';
import { useAccount, useAccountRecords, useServices } from '../shared/app-context';
import { ArchiveContents } from './archive-contents';
import type { Downloaded } from './archive-tasks';

export function DownloadSection({ kind, scroll }: JobButtonPlacement): ReactNode {
  const account = useAccount();
  const services = useServices();
  const { known, properties, recentlyDeleted, unreadablePropertyCount } = useAccountRecords((records) => records);
  const job = useJob<Downloaded>();

  const homes = [...properties.values()];
  const unreadableCount = homes.reduce((count, home) => count + home.unreadableCount, unreadablePropertyCount);

  function startDownload(): void {
    void job.start(async (controls) => {
      const { downloadEverything } = await import('./archive-tasks');
      return downloadEverything({ account, services, ...controls });
    });
  }

  return (
    <>
      <Column gap="sm">
        <Heading>Keep your own copy</Heading>
        <Text>One ZIP file that opens without this app. It has no password, so keep it with your tax returns.</Text>
        {homes.length > 0 && <ArchiveContents homes={homes} />}
        {!known && <Notice message="Your records have not reached this device yet." />}
        {unreadableCount > 0 && <Notice tone="caution" message={incompleteWarning(unreadableCount)} />}
        {recentlyDeleted.length > 0 && (
          <Notice message="What is in Recently deleted cannot be restored from the archive. Bring back anything you want to keep first." />
        )}
      </Column>
      <JobButton
        kind={kind}
        label="Download everything"
        icon={Download}
        disabled={!known}
        job={job}
        scroll={scroll}
        onPress={startDownload}
        whenCanceled="The download was canceled."
        whenDone={({ upToDate, ...handedOver }) => (
          <>
            {!upToDate && (
              <Notice
                tone="caution"
                message="This device could not sync first, so the archive may lack recent changes from your other devices."
              />
            )}
            <HandedOverNotice {...handedOver} />
            {/* Neither a share sheet nor a browser reports whether the user saved the file. */}
            <Text variant="secondary">Open it once, to be sure that it was saved.</Text>
          </>
        )}
      />
    </>
  );
}
