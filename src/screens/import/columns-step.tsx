import type { ReactNode } from 'react';

import { formatDate } from '../../core/dates';
import type { Sheet } from '../../core/import/files/sheet';
import { isIncluded } from '../../core/import/import-row';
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
  const { questions, problem, corrections } = preview;
  const examples = preview.rows.filter(isIncluded).slice(0, 3);
  return (
    <Screen title="How to read it" onBack={onBack} footer={<Button kind="filled" label="Continue" onPress={onDone} />}>
      {problem !== null && (
        <Notice tone="caution" title={problem} message="Check the columns below, or go back and choose another file." />
      )}
      {questions.map(({ id, text, options, answer }) => (
        <Choice
          key={id}
          label={text}
          options={options}
          value={corrections.answers[id] ?? answer}
          onChange={(value) => preview.correct({ answers: { [id]: value } })}
        />
      ))}
      {examples.length > 0 && (
        <Card role="group" aria-label="The first rows">
          <Heading>The first rows</Heading>
          {examples.map((row) => (
            <Row key={row.key} align="flex-start">
              <Column gap="none" fill>
                <Text>{row.title}</Text>
                <Text variant="secondary">{formatDate(row.date)}</Text>
              </Column>
              <Money cents={row.amountCents} showCents />
            </Row>
          ))}
        </Card>
      )}
      <Disclosure
        title="Correct the columns"
        detail="Say which column holds what."
        initiallyOpen={!questionsFirst || problem !== null}
      >
        <SheetColumns sheets={sheets} preview={preview} />
      </Disclosure>
    </Screen>
  );
}
