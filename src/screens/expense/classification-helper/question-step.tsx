import type { ReactNode } from 'react';

import { HELPER_QUESTIONS, type HelperQuestion } from '../../../core/classification/helper';
import { Card, Column, Divider } from '../../../ui/layout';
import { Bar } from '../../../ui/progress';
import { Heading, Text } from '../../../ui/text';

export function QuestionStep({ question }: { question: HelperQuestion }): ReactNode {
  return (
    <>
      <Column gap="xs">
        <Heading level={3} variant="secondary">{`Question ${question.number} of ${HELPER_QUESTIONS.length}`}</Heading>
        <Bar fraction={question.number / HELPER_QUESTIONS.length} />
      </Column>
      <Column gap="xs">
        <Text variant="heading">{question.question}</Text>
        <Text>{question.meaning}</Text>
      </Column>
      <Card gap="sm">
        <Example lead="Yes, for example: " example={question.yesExample} />
        <Divider />
        <Example lead="No, for example: " example={question.noExample} />
      </Card>
    </>
  );
}

function Example({ lead, example }: { lead: string; example: string }): ReactNode {
  return (
    <Text variant="secondary">
      <Text variant="secondary" strong>
        {lead}
      </Text>
      {example}
    </Text>
  );
}
