import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';

import { incompleteWarning } from '../../core/report/incomplete';
import { countOf } from '../../core/text';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { HandedOverNotice } from '../jobs/handed-over-notice';
import { JobButton, type PageScroll } from '../jobs/job-button';
import { useJob } from '../jobs/use-job';
import { useAccount, useAccountRecords, useServices } from '../shared/app-context';
import type { Downloaded } from './archive-tasks';

export function DownloadSection({ scroll }: { scroll: PageScroll }): ReactNode {
  const account = useAccount();
  const services = useServices();
  const { known, properties, recentlyDeleted, unreadablePropertyCount } = useAccountRecords((records) => records);
  const job = useJob<Downloaded>();

  const homes = [...properties.values()];
  const documents = homes.flatMap((home) => home.documents);
  const expenseCount = homes.reduce((count, home) => count + home.expenses.length, 0);
  const unreadableCount = homes.reduce((count, home) => count + home.unreadableCount, unreadablePropertyCount);
  const megabytes = Math.ceil(documents.reduce((bytes, row) => bytes + row.sizeBytes, 1) / 2 ** 20);
  const contents = `${countOf(homes.length, 'home')}, ${countOf(expenseCount, 'expense')} and ${countOf(documents.length, 'document')}`;

  function start(): void {
    void job.start(async (controls) => {
      const { downloadEverything } = await import('./archive-tasks');
      return downloadEverything({ account, services, ...controls });
    });
  }

  return (
    <>
      <Column gap="sm">
        <Heading>Keep your own copy</Heading>
        <Text>
          One ZIP file holds the reports, your original receipts and every record. It opens without this app, and has no
          password, so keep it where you keep your tax returns.
        </Text>
        <Text variant="secondary">
          {known
            ? `${contents}: about ${megabytes.toLocaleString('en-US')} MB.`
            : 'Your records have not reached this device yet.'}
        </Text>
        {unreadableCount > 0 && <Notice tone="caution" message={incompleteWarning(unreadableCount)} />}
        {recentlyDeleted.length > 0 && (
          <Notice message="What is in Recently deleted cannot be restored from the archive. Bring back anything you want to keep first." />
        )}
      </Column>
      <JobButton
        kind={homes.length > 0 ? 'filled' : 'outlined'}
        label="Download everything"
        icon={Download}
        disabled={!known}
        job={job}
        scroll={scroll}
        onPress={start}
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
          </>
        )}
      />
    </>
  );
}
