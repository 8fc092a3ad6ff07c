import type { ReactNode } from 'react';

import type { HelperResult } from '../../core/classification/helper';
import type { Guidance } from '../../core/classification/rulings';
import { STANDING_LABELS } from '../../core/records/expense';
import { StandingBadge } from '../../ui/badge';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';

interface HelperOutcomeProps {
  result: HelperResult;
  /** IRS guidance that contradicts `result`. It is shown first. */
  lawful: Guidance | null;
}

export function HelperOutcome({ result, lawful }: HelperOutcomeProps): ReactNode {
  return (
    <>
      {lawful && (
        <Notice
          tone="caution"
          title={`The IRS’s rules point to ${STANDING_LABELS[lawful.classification]}`}
          message={`${lawful.guidance} Source: ${lawful.source}.`}
        />
      )}
      <Column gap="sm">
        <Heading level={3}>{lawful ? 'Your answers alone give' : 'Your answers give'}</Heading>
        <StandingBadge standing={result.classification} />
        <Text>{result.explanation}</Text>
      </Column>
    </>
  );
}
