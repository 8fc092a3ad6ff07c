import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { projectFormSchema } from '../../core/expenses/projects';
import type { Project } from '../../core/records/project';
import { FormText } from '../../ui/form/form-fields';
import { SaveBar } from '../../ui/form/save-bar';
import { useAccount, usePropertyRecords, useServices } from '../shared/app-context';
import { RestoredDraftNotice } from '../shared/restored-draft-notice';
import { Screen } from '../shared/screen';
import { useAction } from '../shared/use-action';
import { useDraftForm } from '../shared/use-draft-form';
import { useGoBack } from '../shared/use-go-back';
import { useLeaveGuard } from '../shared/use-leave-guard';
import { useOpenedRow } from '../shared/use-opened-row';
import { NotFoundScreen } from '../shell/not-found-screen';

export function ProjectEditorScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const opened = useOpenedRow(usePropertyRecords().projects, projectId);
  return opened || projectId === undefined ? <Editor key={projectId} opened={opened} /> : <NotFoundScreen />;
}

function Editor({ opened }: { opened?: Project }): ReactNode {
  const router = useRouter();
  const account = useAccount();
  const services = useServices();
  const goBack = useGoBack();
  const { run, ...progress } = useAction();
  const propertyId = usePropertyRecords().property.id;
  const [id] = useState(() => opened?.id ?? services.newId());
  const draft = useDraftForm({
    draftKey: opened ? `project/${id}` : `project/new/${propertyId}`,
    schema: projectFormSchema,
    initial: { name: opened?.name ?? '', notes: opened?.notes ?? '' },
    changeId: opened?.changeId,
    newRow: opened ? undefined : { table: 'projects', id },
  });
  const guard = useLeaveGuard(draft);
  const { control, handleSubmit } = draft.form;

  const save = handleSubmit(async (fields) => {
    const row = { ...opened, ...fields, id, propertyId, changeId: draft.openedChangeId };
    if (!(await run(() => account.save([{ table: 'projects', row }])))) return;
    guard.leave(opened ? goBack : () => router.replace(`/homes/${propertyId}/projects/${id}`));
  });

  return (
    <Screen
      title={opened ? 'Edit project' : 'New project'}
      footer={<SaveBar control={control} schema={projectFormSchema} {...progress} onSave={save} onCancel={goBack} />}
    >
      {draft.restored && <RestoredDraftNotice />}
      <FormText
        control={control}
        name="name"
        label="Project name"
        placeholder="Kitchen remodel"
        autoFocus={!opened}
        onSubmitEditing={() => save()}
      />
      <FormText control={control} name="notes" label="Notes" placeholder="Optional" multiline />
      {guard.dialog}
    </Screen>
  );
}
