import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { CATEGORY_LABELS, classificationSchema, STANDING_LABELS } from '../../core/records/expense';
import { Choice, optionsOf } from '../../ui/fields/choice';
import { Select } from '../../ui/fields/select';
import { HelperDialog } from './classification-helper/helper-dialog';
import { EffectCard } from './effect-card';
import { useChoices } from './use-choices';
import type { ExpenseForm } from './use-expense-editor';

const CATEGORY_OPTIONS = optionsOf(CATEGORY_LABELS);
const CLASSIFICATION_OPTIONS = classificationSchema.options.map((value) => ({ value, label: STANDING_LABELS[value] }));

export function CategoryField({ form }: { form: ExpenseForm }): ReactNode {
  const { category } = useChoices(form);
  return (
    <Select
      label="Category"
      options={CATEGORY_OPTIONS}
      value={category}
      onChange={(value) => form.setValue('category', value)}
    />
  );
}

export function ClassificationField({ form }: { form: ExpenseForm }): ReactNode {
  const choices = useChoices(form);
  const [isHelperOpen, setIsHelperOpen] = useState(false);
  function openHelper(): void {
    Keyboard.dismiss();
    setIsHelperOpen(true);
  }
  return (
    <>
      <Choice
        label="Classification"
        layout="chips"
        options={CLASSIFICATION_OPTIONS}
        value={choices.classification}
        onChange={(value) => form.setValue('classification', value)}
      />
      <EffectCard form={form} choices={choices} onOpenHelper={openHelper} />
      {isHelperOpen && (
        <HelperDialog
          description={choices.description}
          onDismiss={() => setIsHelperOpen(false)}
          onApply={(classification, answers) => {
            form.setValue('classification', classification);
            form.setValue('helperAnswers', answers);
            setIsHelperOpen(false);
          }}
        />
      )}
    </>
  );
}
