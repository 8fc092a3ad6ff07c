import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { formatFileSize } from '../../core/documents/file-size';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { placementLabel } from '../../core/documents/placement-label';
import { RetryUploadButton, UploadBadge } from '../attachments/upload-state';
import type { ListedDocument } from '../../core/documents/document-groups';

interface DocumentPagerProps {
  current: ListedDocument;
  /** Includes `current`. */
  group: readonly ListedDocument[];
}

/** The document's owner and upload state, with buttons that step through its group and wrap around at the ends. */
export function DocumentPager({ current, group }: DocumentPagerProps): ReactNode {
  const router = useRouter();
  const { document, owner } = current;
  const index = group.indexOf(current);
  const showNeighbor = (offset: 1 | -1): void =>
    router.setParams({ documentId: group.at((index + offset) % group.length)?.document.id });
  return (
    <Row gap="none">
      <Column gap="xs" fill>
        <Text variant="secondary" numberOfLines={2}>
          {placementLabel(document, owner)} · {formatFileSize(document.sizeBytes)}
        </Text>
        <Row wrap>
          <Column>
            <UploadBadge documentId={document.id} />
          </Column>
          {group.length > 1 && <Text variant="caption">{`${index + 1} of ${group.length}`}</Text>}
          <RetryUploadButton document={document} />
        </Row>
      </Column>
      {group.length > 1 && (
        <>
          <IconButton icon={ChevronLeft} label="Previous document" onPress={() => showNeighbor(-1)} />
          <IconButton icon={ChevronRight} label="Next document" onPress={() => showNeighbor(1)} />
        </>
      )}
    </Row>
  );
}
