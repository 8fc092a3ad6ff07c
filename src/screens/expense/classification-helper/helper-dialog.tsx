import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { helperResult, nextHelperQuestion, NO_ANSWERS } from '../../../core/classification/helper';
import { canBeCasualty, getSecondOpinion } from '../../../core/classification/second-opinion';
import { STANDING_LABELS, type Classification, type HelperAnswers } from '../../../core/records/expense';
import { Button, ButtonRow, type ButtonProps } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';
import { Checkbox } from '../../../ui/fields/checkbox';
import { Column } from '../../../ui/layout';
import { Disclaimer } from '../../../ui/notice';
import { ROW_LABEL_STYLE } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { HelperOutcome } from './helper-outcome';
import { QuestionStep } from './question-step';

interface HelperDialogProps {
  /** The expense's title, with its project's name. */
  description: string;
  onApply(classification: Classification, answers: HelperAnswers): void;
  onDismiss(): void;
}

export function HelperDialog({ description, onApply, onDismiss }: HelperDialogProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [history, setHistory] = useState<HelperAnswers[]>([]);
  const answers = history.at(-1) ?? NO_ANSWERS;
  const question = nextHelperQuestion(answers);
  const result = helperResult(answers);
  const irsGuidance = getSecondOpinion(answers, description);
  useAnnouncement(question?.question ?? irsGuidance?.guidance ?? result.explanation);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [history.length]);

  function goBack(): void {
    setHistory(history.slice(0, -1));
  }

  function setRepairsCasualty(repairsCasualty: boolean): void {
    setHistory([...history.slice(0, -1), { ...answers, repairsCasualty }]);
  }

  function getButtons(): ButtonProps[] {
    if (question) {
      const recordAnswer = (answer: boolean): void => setHistory([...history, { ...answers, [question.key]: answer }]);
      return [
        { label: 'Yes', onPress: () => recordAnswer(true) },
        { label: 'No', onPress: () => recordAnswer(false) },
      ];
    }
    const applyResult = (): void => onApply(result.classification, answers);
    if (!irsGuidance) return [{ kind: 'filled', label: 'Apply', onPress: applyResult }];
    return [
      {
        kind: 'filled',
        label: `Use ${STANDING_LABELS[irsGuidance.classification]}`,
        onPress: () => onApply(irsGuidance.classification, answers),
      },
      { label: `Apply ${STANDING_LABELS[result.classification]}`, onPress: applyResult },
    ];
  }

  const isFirstStep = history.length === 0;
  // The result's main button takes the key of the last answer's button (Yes 0, No 1), so that it inherits keyboard focus.
  const keyOffset = answers.partOfRemodel === false ? 1 : 0;
  const actions = (
    <>
      <Button kind="text" label={isFirstStep ? 'Cancel' : 'Back'} onPress={isFirstStep ? onDismiss : goBack} />
      <Column style={!question && irsGuidance ? styles.longChoices : styles.choices}>
        <ButtonRow>
          {getButtons().map((button, index) => (
            <Button key={index + keyOffset} {...button} />
          ))}
        </ButtonRow>
      </Column>
    </>
  );
  return (
    <Dialog title="Help me decide" onDismiss={onDismiss} actions={actions} scrollRef={scrollRef}>
      <Column role="status" style={question && styles.question}>
        {question ? <QuestionStep question={question} /> : <HelperOutcome result={result} irsGuidance={irsGuidance} />}
      </Column>
      {!question && canBeCasualty(answers, description) && (
        <Checkbox
          label="It repaired damage from a storm, fire or flood"
          value={answers.repairsCasualty ?? false}
          onChange={setRepairsCasualty}
        />
      )}
      <Disclaimer />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // About the height of the longer questions on a phone, so that Yes and No stay under the finger between steps.
  question: { minHeight: 360 },
  // With large text, Yes and No wrap to the next line together.
  choices: { ...ROW_LABEL_STYLE, flexGrow: 2 },
  longChoices: { width: '100%' },
});
