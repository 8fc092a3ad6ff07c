import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { projectSpan, summarizeProjects } from '../../core/expenses/projects';
import { hasCents } from '../../core/money';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Money } from '../../ui/money';
import { SPACE } from '../../ui/theme';
import { usePropertyRecords } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { VirtualList } from '../../ui/virtual-list';

export function ProjectsScreen(): ReactNode {
  const router = useRouter();
  const records = usePropertyRecords();
  const summaries = useMemo(() => summarizeProjects(records), [records]);
  const showCents = summaries.some(({ totalCents }) => hasCents(totalCents));
  const openProject = (projectId: string): void => router.push(`/homes/${records.property.id}/projects/${projectId}`);
  const addButton = <Button kind="filled" icon={Plus} label="New project" onPress={() => openProject('new')} />;
  if (summaries.length === 0) {
    return (
      <Screen title="Projects">
        <EmptyState
          drawing="home"
          title="No projects yet"
          message="A project gathers one job’s deposit, payments, materials, returns and contract under one total."
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Projects" scroll={false} footer={addButton}>
      <VirtualList
        data={summaries}
        keyExtractor={({ project }) => project.id}
        contentContainerStyle={styles.list}
        renderItem={({ item: { project, expenses, totalCents } }) => (
          <Card flush style={styles.row}>
            <ListRow
              title={project.name}
              detail={projectSpan(expenses)}
              trailing={<Money strong cents={totalCents} showCents={showCents} />}
              onPress={() => openProject(project.id)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: SPACE.md, paddingTop: SPACE.sm },
  row: { marginBottom: SPACE.sm },
});
