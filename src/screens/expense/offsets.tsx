// Credits, rebates and insurance payouts: money for an expense that has to come off the basis.
import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ADJUSTMENT_KINDS } from '../../core/basis/adjustment-kinds';
import type { Offset } from '../../core/classification/suggest';
import { formatDate } from '../../core/dates';
import type { Adjustment } from '../../core/records/adjustment';
import { Button } from '../../ui/button';
import { FieldFrame } from '../../ui/fields/field-frame';
import { ListRow, RowGroup } from '../../ui/list-row';
import { Money } from '../../ui/money';
import { Notice } from '../../ui/notice';
import { usePropertyRecords } from '../shared/app-context';
import { useChoices } from './use-choices';
import type { EditorHandle } from './use-expense-editor';

const OFFERS: Record<Offset, { question: string; advice: string; answer: string }> = {
  energy_credit: {
    question: 'Did you get a tax credit or rebate?',
    advice: 'Enter the full cost above. The credit comes off your basis.',
    answer: 'Record the credit',
  },
  insurance_payout: {
    question: 'Did insurance pay for any of it?',
    advice: 'Enter the full cost above. The payout comes off your basis.',
    answer: 'Record the payout',
  },
};
const SAVES_FIRST = ' This expense is saved first.';

export function useTiedAdjustments({ opened }: EditorHandle): Adjustment[] {
  return usePropertyRecords().adjustments.filter(({ expenseId }) => expenseId === opened?.id);
}

function useAddOffset({ opened, save, leave }: EditorHandle): (kind: Offset) => void {
  const router = useRouter();
  const { property } = usePropertyRecords();
  return (kind) => {
    const addressFor = (expenseId: string): string =>
      `/homes/${property.id}/adjustments/new?kind=${kind}&expenseId=${expenseId}`;
    if (opened) router.push(addressFor(opened.id));
    else save(({ id }) => leave(() => router.replace(addressFor(id))));
  };
}

/** Asked up front for energy and storm work, where forgetting it would overstate the basis. */
export function OffsetOffer({ editor }: { editor: EditorHandle }): ReactNode {
  const { suggestion, classification } = useChoices(editor.form);
  const tied = useTiedAdjustments(editor);
  const add = useAddOffset(editor);
  const helperAnswers = useWatch({ control: editor.form.control, name: 'helperAnswers' });
  // A repair that the owner classifies as an improvement is often a casualty that the title does not mention.
  const isLikelyCasualty = helperAnswers?.repairsCasualty === true || suggestion?.ruling === 'repair';
  const offset = isLikelyCasualty ? 'insurance_payout' : suggestion?.offset;
  if (!offset || classification !== 'improvement' || tied.some(({ kind }) => kind === offset)) return null;
  const { question, advice, answer } = OFFERS[offset];
  return (
    <Notice title={question} message={advice + (editor.opened ? '' : SAVES_FIRST)}>
      <Button label={answer} onPress={() => add(offset)} />
    </Notice>
  );
}

export function TiedOffsets({ editor }: { editor: EditorHandle }): ReactNode {
  const router = useRouter();
  const tied = useTiedAdjustments(editor);
  const add = useAddOffset(editor);
  return (
    <FieldFrame label="Credits and payouts" hint={`They are taken off your basis.${editor.opened ? '' : SAVES_FIRST}`}>
      <RowGroup>
        {tied.map(({ id, propertyId, kind, date, amountCents }) => (
          <ListRow
            key={id}
            title={ADJUSTMENT_KINDS[kind].label}
            detail={formatDate(date)}
            trailing={<Money cents={amountCents} />}
            onPress={() => router.push(`/homes/${propertyId}/adjustments/${id}`)}
          />
        ))}
        <ListRow icon={Plus} title="Add a credit or rebate" onPress={() => add('energy_credit')} />
        <ListRow icon={Plus} title="Add an insurance payout" onPress={() => add('insurance_payout')} />
      </RowGroup>
    </FieldFrame>
  );
}
