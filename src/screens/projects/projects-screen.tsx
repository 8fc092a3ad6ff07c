import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';

import { projectSpan, summarizeProjects } from '../../core/expenses/projects';
import { hasCents } from '../../core/money';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Money } from '../../ui/money';
import { usePropertyRecords } from '../shared/app-context';
import { Screen } from '../shared/screen';

export function ProjectsScreen(): ReactNode {
  const router = useRouter();
  const records = usePropertyRecords();
  const summaries = useMemo(() => summarizeProjects(records), [records]);
  const showCents = summaries.some(({ totalCents }) => hasCents(totalCents));
  const open = (projectId: string): void => router.push(`/homes/${records.property.id}/projects/${projectId}`);
  const add = <Button kind="filled" icon={Plus} label="New project" onPress={() => open('new')} />;
  if (summaries.length === 0) {
    return (
      <Screen title="Projects">
        <EmptyState
          drawing="home"
          title="No projects yet"
          message="A project gathers one job’s deposit, payments, materials, returns and contract under one total."
        >
          {add}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title="Projects" footer={add}>
      <RowGroup>
        {summaries.map(({ project, expenses, totalCents }) => (
          <ListRow
            key={project.id}
            title={project.name}
            detail={projectSpan(expenses)}
            trailing={<Money strong cents={totalCents} showCents={showCents} />}
            onPress={() => open(project.id)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
