import { useLocalSearchParams, useRouter } from 'expo-router';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { countDocuments } from '../../core/documents/document-owners';
import { projectLines, projectSpan, summarizeProjects } from '../../core/expenses/projects';
import { hasCents } from '../../core/money';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { FigureCard, Worksheet } from '../../ui/worksheet';
import { ExpenseRow } from '../shared/expense-row';
import { useAccount, usePropertyRecords } from '../shared/app-context';
import { ExpensePicker } from '../shared/expense-picker';
import { Screen } from '../shared/screen';
import { VirtualList } from '../../ui/virtual-list';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ProjectActions } from './project-actions';
import { ProjectDocuments } from './project-documents';

export function ProjectScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const router = useRouter();
  const account = useAccount();
  const records = usePropertyRecords();
  const summary = useMemo(
    () => summarizeProjects(records).find(({ project }) => project.id === projectId),
    [records, projectId],
  );
  const documentCounts = useMemo(() => countDocuments(records.documents), [records.documents]);
  if (!summary) return <NotFoundScreen />;

  const { project, expenses } = summary;
  const open = (path: string): void => router.push(`/homes/${project.propertyId}/${path}`);
  const showCents = expenses.some(({ amountCents }) => hasCents(amountCents));
  const header = (
    <Column gap="lg" style={styles.header}>
      <FigureCard label="Project total" cents={summary.totalCents}>
        <Worksheet lines={projectLines(summary)} onHero />
      </FigureCard>
      {project.notes !== null && <Text>{project.notes}</Text>}
      <Column gap="none">
        <Heading>Expenses</Heading>
        <Text variant="secondary">{projectSpan(expenses)}</Text>
      </Column>
    </Column>
  );
  const footer = (
    <Column gap="lg" style={styles.footer}>
      <ExpensePicker
        icon={Link}
        label="Bring in a saved expense"
        expenses={records.expenses.filter((expense) => expense.projectId !== projectId)}
        onPick={(expense) => account.save([{ table: 'expenses', row: { ...expense, projectId } }])}
      />
      <ProjectDocuments project={project} />
      <ProjectActions summary={summary} />
    </Column>
  );
  return (
    <Screen
      title={project.name}
      scroll={false}
      actions={<Button kind="text" icon={Pencil} label="Edit" onPress={() => open(`projects/${projectId}/edit`)} />}
      footer={
        <Button
          kind="filled"
          icon={Plus}
          label="Add expense"
          onPress={() => open(`expenses/new?projectId=${projectId}`)}
        />
      }
    >
      <VirtualList
        data={expenses}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <ExpenseRow
            expense={item}
            documentCount={documentCounts.get(item.id) ?? 0}
            first={index === 0}
            last={index === expenses.length - 1}
            showCents={showCents}
            onPress={(id) => open(`expenses/${id}`)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xl },
  header: { paddingVertical: SPACE.sm },
  footer: { paddingTop: SPACE.md },
});
