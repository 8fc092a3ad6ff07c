import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { verdictOf } from '../../core/classification/rulings';
import type { Suggestion } from '../../core/classification/suggest';
import { soundsLikeMoneyBack } from '../../core/expenses/expense-form';
import { CATEGORY_LABELS } from '../../core/records/expense';
import { Button } from '../../ui/button';
import { FormText } from '../../ui/form/form-fields';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { useChoices } from './use-choices';
import type { ExpenseForm } from './use-expense-editor';

interface TitleFieldProps {
  form: ExpenseForm;
  autoFocus: boolean;
  /** Confirmed in the status line until the next title is typed. */
  lastSavedTitle?: string;
}

/** The title and its status line. The line is always rendered, so the fields below do not shift during typing. */
export function TitleField({ form, autoFocus, lastSavedTitle }: TitleFieldProps): ReactNode {
  const colors = useColors();
  const { suggestion } = useChoices(form);
  const [title, moneyBack] = useWatch({ control: form.control, name: ['title', 'moneyBack'] });
  const confirmation = title === '' && lastSavedTitle !== undefined ? `Saved “${lastSavedTitle}”.` : undefined;
  const status = confirmation ?? (suggestion && formatSuggestion(suggestion));
  useAnnouncement(confirmation);
  return (
    <Column gap="sm">
      <FormText
        control={form.control}
        name="title"
        label="Title"
        autoFocus={autoFocus}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('amount')}
      />
      <Row gap="xs" role="status">
        {status && <Icon glyph={confirmation ? CircleCheck : Lightbulb} color={colors.primary} size={20} />}
        <Text variant="secondary" color={status ? colors.primary : undefined}>
          {status ?? 'What was done or bought?'}
        </Text>
      </Row>
      {!moneyBack && soundsLikeMoneyBack(title) && (
        <Notice tone="caution" message="Is this money that you got back?">
          <Button label="Yes, subtract it" onPress={() => form.setValue('moneyBack', true)} />
        </Notice>
      )}
    </Column>
  );
}

function formatSuggestion(suggestion: Suggestion): string {
  const verdict = verdictOf(suggestion);
  return suggestion.category === 'other' ? verdict : `${CATEGORY_LABELS[suggestion.category]} · ${verdict}`;
}
