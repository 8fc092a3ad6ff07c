import type { ReactNode } from 'react';

import { FILING_STATUS_LABELS } from '../../core/records/filing-status';
import { Button } from '../../ui/button';
import { optionsOf } from '../../ui/fields/choice';
import { Select } from '../../ui/fields/select';
import { Card, Column } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { OwnershipAndUse } from './ownership-and-use';
import { usePropertyChange } from './use-property-change';
import type { SalePartProps } from './use-sale-form';

export function ExclusionCard({ control }: SalePartProps): ReactNode {
  const { property, change, failure } = usePropertyChange();
  return (
    <Card>
      <Column gap="none">
        <Heading>The exclusion</Heading>
        <Text variant="secondary">
          Up to $250,000 of the gain on a main home goes untaxed, or $500,000 for a couple.
        </Text>
      </Column>
      <Select
        label="Filing status"
        hint="In the year of the sale."
        options={optionsOf(FILING_STATUS_LABELS)}
        value={property.filingStatus}
        onChange={(filingStatus) => change({ filingStatus })}
      />
      <FailureNotice message={failure} />
      <OwnershipAndUse control={control} />
      {!property.primaryResidence && (
        <Notice
          title="This is recorded as never your main home"
          message="So there is no exclusion. If you did live there, it can still apply after you have moved out."
        >
          <Button label="It is or was my main home" onPress={() => change({ primaryResidence: true })} />
        </Notice>
      )}
    </Card>
  );
}
