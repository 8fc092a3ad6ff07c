import { useState, type ReactNode } from 'react';

import { formatDate } from '../../core/dates';
import type { Sheet } from '../../core/import/files/sheet';
import { isIncluded, type ImportRow } from '../../core/import/import-row';
import type { Question } from '../../core/import/questions';
import { Button } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import { Choice } from '../../ui/fields/choice';
import { Card, Column, Row } from '../../ui/layout';
import { Money } from '../../ui/money';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { Screen } from '../shared/screen';
import { SheetColumns } from './sheet-columns';
import type { Preview } from './use-preview';

interface ColumnsStepProps {
  sheets: readonly Sheet[];
  preview: Preview;
  /** The file has only just been opened, and the user did not ask for the columns. */
  questionsFirst: boolean;
  onDone(): void;
  onBack(): void;
}

export function ColumnsStep({ sheets, preview, questionsFirst, onDone, onBack }: ColumnsStepProps): ReactNode {
  const { questions, assumptions, problem } = preview;
  const [isOnlyQuestions] = useState(questionsFirst && problem === null);
  const questionTitle = questions.length > 1 ? 'A few questions' : 'One question';

  const renderQuestion = ({ id, text, options, answer }: Question): ReactNode => (
    <Choice
      key={id}
      label={text}
      options={options}
      value={answer}
      onChange={(value) => preview.correct({ answers: { [id]: value } })}
    />
  );
  const columnFields = (
    <>
      <SheetColumns sheets={sheets} preview={preview} />
      {assumptions.map(renderQuestion)}
    </>
  );
  const footer =
    preview.rows.length === 0 && questionsFirst ? (
      <Button kind="filled" label="Choose another file" onPress={onBack} />
    ) : (
      <Button kind="filled" label="Continue" onPress={onDone} />
    );
  return (
    <Screen title={isOnlyQuestions ? questionTitle : 'Check the columns'} onBack={onBack} footer={footer}>
      {problem !== null && (
        <Notice
          tone="caution"
          title={problem}
          message="Each expense needs a row of its own, with a date and an amount. If the file has those, say below which columns hold them."
        />
      )}
      {questions.map(renderQuestion)}
      <ExampleRows rows={preview.rows} />
      {isOnlyQuestions ? (
        <Disclosure title="Does this look wrong?" detail="Say which column holds what.">
          {columnFields}
        </Disclosure>
      ) : (
        columnFields
      )}
    </Screen>
  );
}

function ExampleRows({ rows }: { rows: readonly ImportRow[] }): ReactNode {
  const examples = rows.filter(isIncluded).slice(0, 3);
  if (examples.length === 0) return null;
  return (
    <Card role="group" aria-label="How your first rows read">
      <Heading variant="body">How your first rows read</Heading>
      {examples.map(({ key, title, date, amountCents }) => (
        <Column key={key} gap="none">
          <Text>{title}</Text>
          <Row wrap gap="none" justify="space-between">
            <Text variant="secondary">{amountCents < 0 ? `${formatDate(date)} · Money back` : formatDate(date)}</Text>
            <Money cents={amountCents} showCents />
          </Row>
        </Column>
      ))}
    </Card>
  );
}
