import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { CATEGORY_LABELS, classificationSchema, STANDING_LABELS } from '../../core/records/expense';
import { Button } from '../../ui/button';
import { Choice, optionsOf } from '../../ui/fields/choice';
import { Select } from '../../ui/fields/select';
import { Column, Row } from '../../ui/layout';
import { HelperDialog } from '../classification-helper/helper-dialog';
import { EffectCard } from './effect-card';
import { useChoices } from './use-choices';
import type { ExpenseForm } from './use-expense-editor';

const CATEGORIES = optionsOf(CATEGORY_LABELS);
const CLASSIFICATIONS = classificationSchema.options.map((value) => ({ value, label: STANDING_LABELS[value] }));

export function ClassificationFields({ form }: { form: ExpenseForm }): ReactNode {
  const choices = useChoices(form);
  const [helping, setHelping] = useState(false);
  const openHelper = (): void => {
    Keyboard.dismiss();
    setHelping(true);
  };
  return (
    <>
      <Select
        label="Category"
        options={CATEGORIES}
        value={choices.category}
        onChange={(value) => form.setValue('category', value)}
      />
      <Column gap="sm">
        <Choice
          label="Classification"
          layout="chips"
          options={CLASSIFICATIONS}
          value={choices.classification}
          onChange={(value) => form.setValue('classification', value)}
        />
        <EffectCard form={form} choices={choices} />
        <Row>
          <Button kind="text" icon={CircleHelp} label="Help me decide" onPress={openHelper} />
        </Row>
      </Column>
      {helping && (
        <HelperDialog
          description={choices.description}
          onDismiss={() => setHelping(false)}
          onApply={(classification, answers) => {
            form.setValue('classification', classification);
            form.setValue('helperAnswers', answers);
            setHelping(false);
          }}
        />
      )}
    </>
  );
}
