import { useRouter } from 'expo-router';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import * as z from 'zod';

import { blankPropertyForm, propertyFieldsOf, propertyFormSchema } from '../../core/property/property-form';
import type { Edit } from '../../core/records/tables';
import { Button } from '../../ui/button';
import { SaveBar } from '../../ui/form/save-bar';
import { Column } from '../../ui/layout';
import { Bar } from '../../ui/progress';
import { Heading, Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useAccount, useAccountRecords, useServices, useToday } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { useAction } from '../shared/use-action';
import { useDraftForm } from '../shared/use-draft-form';
import { useLeaveGuard } from '../shared/use-leave-guard';
import { useSettings } from '../shared/use-settings';
import { STEPS } from './steps';
import { WizardReview } from './wizard-review';

export function WizardScreen(): ReactNode {
  const router = useRouter();
  const services = useServices();
  const account = useAccount();
  const today = useToday();
  const settings = useSettings();
  const firstHome = useAccountRecords((records) => records.properties.size === 0);
  const [initial] = useState(() =>
    blankPropertyForm(settings.defaultFilingStatus, settings.disclaimerAckAt !== null, () => services.newId()),
  );
  const schema = useMemo(() => propertyFormSchema(today), [today]);
  // Fixed for the life of the form, so that a second tap on Save repeats the same row.
  const [{ id, createdAt }] = useState(() => ({ id: services.newId(), createdAt: services.now().toISOString() }));
  const draft = useDraftForm({ draftKey: 'property/new', schema, initial, newRow: { table: 'properties', id } });
  const guard = useLeaveGuard(draft);
  const saving = useAction();
  const { control, getValues, handleSubmit } = draft.form;
  // A restored draft can be unacknowledged although another device has acknowledged the disclaimer since.
  const [asksAcknowledgment] = useState(() => !initial.acknowledged || !getValues('acknowledged'));
  const [index, setIndex] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const step = STEPS[index];
  const progressLabel = step ? `Step ${index + 1} of ${STEPS.length}` : 'Last step';
  useAnnouncement(progressLabel);

  function goToStep(nextIndex: number): void {
    setIndex(nextIndex);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const save = handleSubmit(async (entered) => {
    const now = services.now().toISOString();
    const edits: Edit[] = [{ table: 'properties', row: { id, createdAt, ...propertyFieldsOf(entered, null) } }];
    if (settings.disclaimerAckAt === null)
      edits.push({ table: 'settings', row: { ...settings, disclaimerAckAt: now } });
    if (await saving.run(() => account.save(edits))) guard.leave(() => router.replace(`/homes/${id}`));
  });

  const back = index > 0 ? (): void => goToStep(index - 1) : undefined;
  const forward = step
    ? {
        label: 'Next',
        schema: z.object({ [step.part]: schema.shape[step.part] }),
        onSave: (): void => goToStep(index + 1),
      }
    : { label: 'Save property', schema, onSave: (): void => void save() };
  return (
    <Screen
      title="Add a property"
      onBack={back}
      scrollRef={scrollRef}
      footer={<SaveBar control={control} busy={saving.busy} failure={saving.failure} {...forward} />}
    >
      <Column gap="sm">
        <Bar fraction={(index + 1) / (STEPS.length + 1)} />
        <Text variant="secondary" aria-live="polite">
          {progressLabel}
        </Text>
        <Heading variant="title">{step?.title ?? 'Review'}</Heading>
        {step && <Text>{step.introduction}</Text>}
      </Column>
      {step ? (
        <step.Fields control={control} />
      ) : (
        <WizardReview
          control={control}
          entered={schema.parse({ ...getValues(), acknowledged: true })}
          asksAcknowledgment={asksAcknowledgment}
          onChangeStep={goToStep}
        />
      )}
      {index === 0 && firstHome && (
        <Button kind="text" label="Have an archive? Restore it instead" onPress={() => router.replace('/archive')} />
      )}
      {guard.dialog}
    </Screen>
  );
}
