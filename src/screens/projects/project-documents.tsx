import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { oldestFirst } from '../../core/documents/document-owners';
import type { Project } from '../../core/records/project';
import { Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { AddDocuments } from '../attachments/add-documents';
import { DocumentListRow } from '../attachments/document-list-row';
import { usePropertyRecords } from '../shared/app-context';

export function ProjectDocuments({ project: { id, propertyId } }: { project: Project }): ReactNode {
  const router = useRouter();
  const documents = usePropertyRecords()
    .documents.filter(({ projectId }) => projectId === id)
    .sort(oldestFirst);
  return (
    <Column gap="sm">
      <Column gap="none">
        <Heading>Documents</Heading>
        <Text variant="secondary">The contract, plans and permits. Each receipt goes with its own expense.</Text>
      </Column>
      {documents.map((document) => (
        <DocumentListRow
          key={document.id}
          document={document}
          onPress={() => router.push(`/homes/${propertyId}/viewer/${document.id}`)}
        />
      ))}
      <AddDocuments propertyId={propertyId} projectId={id} />
    </Column>
  );
}
