import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { helperResult, nextHelperQuestion, NO_ANSWERS } from '../../core/classification/helper';
import { secondOpinion } from '../../core/classification/second-opinion';
import { STANDING_LABELS, type Classification, type HelperAnswers } from '../../core/records/expense';
import { Button, type ButtonProps } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Column } from '../../ui/layout';
import { Disclaimer } from '../../ui/notice';
import { HelperOutcome } from './helper-outcome';
import { QuestionStep } from './question-step';

interface HelperDialogProps {
  /** The expense's title, with its project's name. */
  description: string;
  onApply(classification: Classification, answers: HelperAnswers): void;
  onDismiss(): void;
}

export function HelperDialog({ description, onApply, onDismiss }: HelperDialogProps): ReactNode {
  const [steps, setSteps] = useState<HelperAnswers[]>([]);
  const answers = steps.at(-1) ?? NO_ANSWERS;
  const question = nextHelperQuestion(answers);
  const result = helperResult(answers);
  const lawful = secondOpinion(answers, description);

  function choices(): ButtonProps[] {
    if (question) {
      const answer = (yes: boolean) => () => setSteps([...steps, { ...answers, [question.key]: yes }]);
      return [
        { label: 'Yes', onPress: answer(true) },
        { label: 'No', onPress: answer(false) },
      ];
    }
    const apply = (): void => onApply(result.classification, answers);
    if (!lawful) return [{ kind: 'filled', label: 'Apply', onPress: apply }];
    return [
      {
        kind: 'filled',
        label: `Use ${STANDING_LABELS[lawful.classification]}`,
        onPress: () => onApply(lawful.classification, answers),
      },
      { label: `Apply ${STANDING_LABELS[result.classification]}`, onPress: apply },
    ];
  }

  const actions = (
    <>
      <Button
        kind="text"
        label={steps.length === 0 ? 'Cancel' : 'Back'}
        onPress={steps.length === 0 ? onDismiss : () => setSteps(steps.slice(0, -1))}
      />
      {/* Keyed by place, so that the keyboard's focus stays on a button from one step to the next. */}
      {choices().map((choice, place) => (
        <Button key={place} {...choice} style={styles.choice} />
      ))}
    </>
  );
  return (
    <Dialog title="Help me decide" onDismiss={onDismiss} actions={actions}>
      <Column aria-live="polite">
        {question ? <QuestionStep question={question} /> : <HelperOutcome result={result} lawful={lawful} />}
      </Column>
      <Disclaimer />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1 },
});
