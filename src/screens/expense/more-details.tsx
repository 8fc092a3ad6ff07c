import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { NEW_PROJECT } from '../../core/expenses/expense-form';
import { Disclosure } from '../../ui/disclosure';
import { FormCheckbox, FormDate, FormSelect, FormText } from '../../ui/form/form-fields';
import { Column } from '../../ui/layout';
import { usePropertyRecords, useToday } from '../shared/app-context';
import { TiedOffsets, useTiedAdjustments } from './offsets';
import { useChoices } from './use-choices';
import type { EditorHandle } from './use-expense-editor';

/** What few expenses need. It opens by itself for one that uses any of it. */
export function MoreDetails({ editor }: { editor: EditorHandle }): ReactNode {
  const { control } = editor.form;
  const { projects } = usePropertyRecords();
  const today = useToday();
  const { classification } = useChoices(editor.form);
  const hasAdjustments = useTiedAdjustments(editor).length > 0;
  const [estimated, moneyBack, replaced, projectId] = useWatch({
    control,
    name: ['estimated', 'moneyBack', 'replaced', 'projectId'],
  });
  const projectOptions = [
    { value: null, label: 'None' },
    { value: NEW_PROJECT, label: 'A new project' },
    ...projects.map(({ id, name }) => ({ value: id, label: name })).sort((a, b) => a.label.localeCompare(b.label)),
  ];
  return (
    <Disclosure
      title="More details"
      detail="Estimate, refund, replaced work, project, credits"
      initiallyOpen={estimated || moneyBack || replaced || projectId !== null || hasAdjustments}
    >
      <Column gap="sm">
        <FormCheckbox
          control={control}
          name="estimated"
          label="This is an estimate"
          hint="The cost is from memory. Reports say so."
        />
        <FormCheckbox
          control={control}
          name="moneyBack"
          label="Money back"
          hint="A return or refund, to be subtracted."
        />
        {classification === 'improvement' && (
          <FormCheckbox
            control={control}
            name="replaced"
            label="Since replaced or removed"
            hint="It stays on record, but leaves your basis."
          />
        )}
      </Column>
      {classification === 'improvement' && replaced && (
        <FormDate control={control} name="replacedDate" label="Replaced on" hint="The year is enough." today={today} />
      )}
      <FormSelect
        control={control}
        name="projectId"
        label="Project"
        hint="Gathers the payments for one job under one total."
        placeholder="None"
        options={projectOptions}
      />
      {projectId === NEW_PROJECT && <FormText control={control} name="newProjectName" label="Project name" />}
      <TiedOffsets editor={editor} />
    </Disclosure>
  );
}
