import { useMemo, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { spouseDeathFormSchema, typedSpouseDeathOf } from '../../core/basis/spouse-death-form';
import { TITLE_KINDS } from '../../core/basis/step-up';
import { spouseDeathSchema, type SpouseDeath } from '../../core/records/property-history';
import type { Edit } from '../../core/records/tables';
import { FormCheckbox, FormChoice, FormDate, FormMoney } from '../../ui/form/form-fields';
import { SaveBar } from '../../ui/form/save-bar';
import { Text } from '../../ui/text';
import { useAccount, usePropertyRecords, useToday } from '../shared/app-context';
import { DeleteButton } from '../shared/delete-button';
import { RestoredDraftNotice } from '../shared/restored-draft-notice';
import { Screen } from '../shared/screen';
import { useAction } from '../shared/use-action';
import { useDraftForm } from '../shared/use-draft-form';
import { useGoBack } from '../shared/use-go-back';
import { useLeaveGuard } from '../shared/use-leave-guard';
import { StepUpPreview } from './step-up-preview';

const TITLES = spouseDeathSchema.shape.title.options.map((value) => ({ value, ...TITLE_KINDS[value] }));

export function SpouseDeathScreen(): ReactNode {
  const account = useAccount();
  const goBack = useGoBack();
  const today = useToday();
  const { property } = usePropertyRecords();
  const { history, changeId } = property;
  const schema = useMemo(() => spouseDeathFormSchema(today), [today]);
  const initial = typedSpouseDeathOf(history.spouseDeath);
  const draft = useDraftForm({ draftKey: `spouse/${property.id}`, schema, initial, changeId });
  const guard = useLeaveGuard(draft);
  const { busy, failure, run } = useAction();
  const { control, handleSubmit } = draft.form;
  const typed = useWatch({ control });
  const entered = schema.safeParse(typed).data;

  const editOf = (spouseDeath: SpouseDeath | null): Edit => ({
    table: 'properties',
    row: { ...property, history: { ...history, spouseDeath }, changeId: draft.openedChangeId },
  });
  const save = handleSubmit(async (spouseDeath) => {
    if (await run(() => account.save([editOf(spouseDeath)]))) guard.leave();
  });

  return (
    <Screen
      title="Death of a spouse"
      footer={
        <SaveBar
          control={control}
          schema={schema}
          busy={busy}
          failure={failure}
          onSave={() => void save()}
          onCancel={goBack}
        />
      }
    >
      {draft.restored && <RestoredDraftNotice />}
      <Text>
        We are sorry for your loss. Your spouse’s share of the home starts again from its value on the day they died,
        which usually means much less tax when you sell.
      </Text>
      <FormDate control={control} name="date" label="Date of death" today={today} />
      <FormChoice
        control={control}
        name="title"
        label="Who owned the home?"
        hint="In AZ, CA, ID, LA, NV, NM, TX, WA and WI, a home bought during the marriage is usually community property."
        options={TITLES}
      />
      {typed.title !== 'owner_alone' && (
        <FormMoney
          control={control}
          name="value"
          label="Value of the whole home on that day"
          hint="An appraiser can work this out years later. An estimate will do for now."
        />
      )}
      <FormCheckbox control={control} name="remarried" label="I have remarried, or will before selling" />
      {entered && <StepUpPreview spouseDeath={entered} />}
      {history.spouseDeath && (
        <DeleteButton
          label="Delete this record"
          consequence="Your basis and estimates will be worked out without it."
          edit={editOf(null)}
          onDeleted={guard.leave}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
