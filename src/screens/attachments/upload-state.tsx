import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ComponentProps, ReactNode } from 'react';

import type { DocumentRow, UploadState } from '../../core/records/document';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { useAccount, useSyncStatus } from '../shared/app-context';

const LOOKS: Record<UploadState, ComponentProps<typeof Badge>> = {
  pending: { label: 'Pending', icon: Clock, tone: 'caution' },
  uploading: { label: 'Uploading', icon: CloudUpload, tone: 'neutral' },
  uploaded: { label: 'Uploaded', icon: CloudCheck, tone: 'positive' },
  failed: { label: 'Failed', icon: CircleAlert, tone: 'danger' },
};

function useUploadState(documentId: string): UploadState {
  return useSyncStatus((status) => status.uploads.get(documentId) ?? 'uploaded');
}

export function UploadBadge({ documentId }: { documentId: string }): ReactNode {
  return <Badge {...LOOKS[useUploadState(documentId)]} />;
}

/** Shows only once the upload has failed. */
export function RetryUploadButton({ document }: { document: DocumentRow }): ReactNode {
  const { files } = useAccount();
  if (useUploadState(document.id) !== 'failed') return null;
  return (
    <Button
      kind="text"
      label="Retry"
      aria-label={`Retry uploading ${document.name}`}
      icon={RotateCw}
      onPress={() => files.retryUpload(document.id)}
    />
  );
}
