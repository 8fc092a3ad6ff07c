import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import type { RestoreSummary } from '../../core/archive/restore-plan';
import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { formatShortList } from '../jobs/short-list';

export function RestoredNotice({ counts, deletedHomes, missingDocuments, unreadableCount }: RestoreSummary): ReactNode {
  const router = useRouter();
  const title = counts.restored > 0 ? 'Your records are restored' : 'Nothing new to restore';
  useAnnouncement(title);
  const sentences = [
    counts.restored > 0 ? `Restored ${countOf(counts.restored, 'record')}.` : 'Your records are unchanged.',
    counts.same > 0 && `Already here: ${countOf(counts.same, 'record')}.`,
    counts.newer > 0 && `Left alone: ${countOf(counts.newer, 'record')} that you have changed or deleted since.`,
  ];
  return (
    <>
      {missingDocuments.length > 0 && (
        <Notice
          tone="caution"
          title={`${countOf(missingDocuments.length, 'document')} could not be restored`}
          message={`${formatShortList(missingDocuments)}\nThe archive was made without these files.`}
        />
      )}
      {deletedHomes.length > 0 && (
        <Notice
          tone="caution"
          title={`${countOf(deletedHomes.length, 'home')} that you deleted stayed deleted`}
          message={`${formatShortList(deletedHomes)}\nLook under Recently deleted, or restore this archive into a new account.`}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tone="caution"
          message={`The archive lacks ${countOf(unreadableCount, 'record')} that the app could not read when it was made.`}
        />
      )}
      <Notice tone="positive" title={title} message={sentences.filter(Boolean).join(' ')}>
        <Button label="See your homes" onPress={() => router.dismissTo('/')} />
      </Notice>
    </>
  );
}
