import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { verdictOf } from '../../core/classification/rulings';
import { soundsLikeMoneyBack } from '../../core/expenses/expense-form';
import { CATEGORY_LABELS } from '../../core/records/expense';
import { Button } from '../../ui/button';
import { FormText } from '../../ui/form/form-fields';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useChoices } from './use-choices';
import type { ExpenseForm } from './use-expense-editor';

/** The title, with what it suggests in one line that stays in view above a phone's keyboard. */
export function TitleField({ form, autoFocus }: { form: ExpenseForm; autoFocus: boolean }): ReactNode {
  const { suggestion } = useChoices(form);
  const [title, moneyBack] = useWatch({ control: form.control, name: ['title', 'moneyBack'] });
  const category = suggestion && suggestion.category !== 'other' ? `${CATEGORY_LABELS[suggestion.category]} · ` : '';
  return (
    <Column gap="sm">
      <FormText
        control={form.control}
        name="title"
        label="Title"
        placeholder="What was done or bought?"
        autoFocus={autoFocus}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('amount')}
      />
      {suggestion && (
        <Row gap="xs" align="flex-start" aria-live="polite">
          <Icon glyph={Lightbulb} size={20} />
          <Text variant="secondary">{category + verdictOf(suggestion)}</Text>
        </Row>
      )}
      {!moneyBack && soundsLikeMoneyBack(title) && (
        <Notice tone="caution" message="Did this money come back to you? Then it should be subtracted.">
          <Button label="Yes, subtract it" onPress={() => form.setValue('moneyBack', true)} />
        </Notice>
      )}
    </Column>
  );
}
