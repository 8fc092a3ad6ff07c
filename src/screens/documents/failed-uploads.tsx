import type { ReactNode } from 'react';

import { countOf } from '../../core/text';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useAccount, usePropertyRecords, useSyncStatus } from '../shared/app-context';

export function FailedUploads(): ReactNode {
  const { files } = useAccount();
  const uploads = useSyncStatus((status) => status.uploads);
  const reason = useSyncStatus((status) => status.problem);
  const failed = usePropertyRecords().documents.filter(({ id }) => uploads.get(id) === 'failed');
  if (failed.length === 0) return null;
  return (
    <Notice
      tone="danger"
      title={`${countOf(failed.length, 'document')} could not be uploaded`}
      message={`${reason ?? ''} Until an upload succeeds, this device has the only copy.`.trim()}
    >
      <Button label="Retry all" onPress={() => failed.forEach(({ id }) => files.retryUpload(id))} />
    </Notice>
  );
}
