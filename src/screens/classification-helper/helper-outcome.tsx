import type { ReactNode } from 'react';

import type { HelperResult } from '../../core/classification/helper';
import { RULINGS, type Guidance } from '../../core/classification/rulings';
import { STANDING_LABELS, type Classification } from '../../core/records/expense';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';

/** Where the IRS's text goes against the answers, it comes first. */
export function HelperOutcome({ result, lawful }: { result: HelperResult; lawful: Guidance | null }): ReactNode {
  const labelOf = ({ classification }: { classification: Classification }): string => STANDING_LABELS[classification];
  return (
    <>
      {lawful && (
        <Notice
          tone="caution"
          title={`The IRS’s rules point to ${labelOf(lawful)}`}
          message={`${lawful.guidance} Source: ${lawful.source}.`}
        />
      )}
      <Column gap="xs">
        <Text variant="secondary">{lawful ? 'Your answers alone give' : 'Your answers give'}</Text>
        <Heading level={3} variant={lawful ? 'heading' : 'title'}>
          {labelOf(result)}
        </Heading>
        <Text>{result.explanation}</Text>
      </Column>
      {!lawful && result.classification !== 'improvement' && (
        <Notice title="Was it sudden damage?" message={RULINGS.casualty.guidance} />
      )}
    </>
  );
}
