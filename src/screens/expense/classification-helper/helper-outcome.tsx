import type { ReactNode } from 'react';

import type { HelperResult } from '../../../core/classification/helper';
import { formatGuidance, type Guidance } from '../../../core/classification/rulings';
import { STANDING_LABELS } from '../../../core/records/expense';
import { StandingBadge } from '../../../ui/badge';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { Heading, Text } from '../../../ui/text';

interface HelperOutcomeProps {
  result: HelperResult;
  /** IRS guidance that contradicts `result`. It is shown first. */
  irsGuidance: Guidance | null;
}

export function HelperOutcome({ result, irsGuidance }: HelperOutcomeProps): ReactNode {
  return (
    <>
      {irsGuidance && (
        <Notice
          tone="caution"
          title={`The IRS’s rules point to ${STANDING_LABELS[irsGuidance.classification]}`}
          message={formatGuidance(irsGuidance)}
        />
      )}
      <Column gap="sm">
        <Heading level={3}>{irsGuidance ? 'Your answers alone give' : 'Your answers give'}</Heading>
        <StandingBadge standing={result.classification} />
        <Text>{result.explanation}</Text>
      </Column>
    </>
  );
}
