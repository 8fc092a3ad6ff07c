import { useRouter } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { Fragment, useMemo, useState, type ReactNode } from 'react';

import { propertyFieldsOf, propertyFormOf, propertyFormSchema } from '../../core/property/property-form';
import { Button } from '../../ui/button';
import { Deferred } from '../../ui/deferred';
import { SaveBar } from '../../ui/form/save-bar';
import { Divider } from '../../ui/layout';
import { Heading } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useAccount, usePropertyRecords, useServices, useToday } from '../shared/app-context';
import { ConfirmActionDialog } from '../shared/confirm-action-dialog';
import { RestoredDraftNotice } from '../shared/restored-draft-notice';
import { Screen } from '../shared/screen';
import { useAction } from '../shared/use-action';
import { useDraftForm } from '../shared/use-draft-form';
import { useGoBack } from '../shared/use-go-back';
import { useLeaveGuard } from '../shared/use-leave-guard';
import { STEPS } from './steps';

const SECTIONS_ABOVE_FOLD = 2;

export function PropertyEditorScreen(): ReactNode {
  const router = useRouter();
  const goBack = useGoBack();
  const toast = useToast();
  const services = useServices();
  const account = useAccount();
  const today = useToday();
  const { property } = usePropertyRecords();
  const [initial] = useState(() => propertyFormOf(property, () => services.newId()));
  const schema = useMemo(() => propertyFormSchema(today), [today]);
  const draft = useDraftForm({ draftKey: `property/${property.id}`, schema, initial, changeId: property.changeId });
  const guard = useLeaveGuard(draft);
  const saving = useAction();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { control, handleSubmit } = draft.form;

  const save = handleSubmit(async (entered) => {
    const row = {
      ...property,
      ...propertyFieldsOf(entered, property.history.spouseDeath),
      changeId: draft.openedChangeId,
    };
    if (await saving.run(() => account.save([{ table: 'properties', row }]))) guard.leave();
  });

  function handleDeleted(): void {
    toast(`${property.nickname} is in Recently deleted.`);
    guard.leave(() => router.dismissTo('/'));
  }

  const sections = STEPS.map(({ title, Fields }) => (
    <Fragment key={title}>
      <Heading>{title}</Heading>
      <Fields control={control} />
      <Divider />
    </Fragment>
  ));
  return (
    <Screen
      title="Edit property"
      footer={
        <SaveBar
          control={control}
          schema={schema}
          busy={saving.busy}
          failure={saving.failure}
          onSave={() => void save()}
          onCancel={goBack}
        />
      }
    >
      {draft.restored && <RestoredDraftNotice />}
      {sections.slice(0, SECTIONS_ABOVE_FOLD)}
      <Deferred>
        {sections.slice(SECTIONS_ABOVE_FOLD)}
        <Button destructive icon={Trash} label="Delete property" onPress={() => setIsConfirmingDelete(true)} />
      </Deferred>
      {isConfirmingDelete && (
        <ConfirmActionDialog
          title={`Delete ${property.nickname}?`}
          message="Its expenses and documents go with it. You can restore them from Recently deleted, in Settings."
          confirmLabel="Delete"
          destructive
          action={() => account.save([{ table: 'properties', row: { ...property, deleted: true } }])}
          onSuccess={handleDeleted}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
      {guard.dialog}
    </Screen>
  );
}
