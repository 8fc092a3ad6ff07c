import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { oldestFirst } from '../../core/documents/document-owners';
import type { Project } from '../../core/records/project';
import { Column } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Heading, Text } from '../../ui/text';
import { AddDocuments } from '../attachments/add-documents';
import { Thumbnail } from '../attachments/thumbnail';
import { usePropertyRecords } from '../shared/app-context';

export function ProjectDocuments({ project: { id, propertyId } }: { project: Project }): ReactNode {
  const router = useRouter();
  const papers = usePropertyRecords()
    .documents.filter(({ projectId }) => projectId === id)
    .sort(oldestFirst);
  return (
    <Column gap="sm">
      <Column gap="none">
        <Heading>Documents</Heading>
        <Text variant="secondary">The contract, plans and permits. Each receipt goes with its own expense.</Text>
      </Column>
      {papers.length > 0 && (
        <RowGroup>
          {papers.map((paper) => (
            <ListRow
              key={paper.id}
              title={paper.name}
              trailing={<Thumbnail document={paper} size={48} />}
              onPress={() => router.push(`/homes/${propertyId}/viewer/${paper.id}`)}
            />
          ))}
        </RowGroup>
      )}
      <AddDocuments propertyId={propertyId} projectId={id} />
    </Column>
  );
}
