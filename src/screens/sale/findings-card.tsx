import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import type { SaleFigures } from '../../core/sale/sale-result';
import { Badge } from '../../ui/badge';
import { Disclosure } from '../../ui/disclosure';
import { Card, Column, Row } from '../../ui/layout';
import { Heading, Text } from '../../ui/text';
import { RemarkText } from './remark-text';

export function FindingsCard({ figures: { aids, tests } }: { figures: SaleFigures }): ReactNode {
  const metCount = tests.filter(({ passed }) => passed).length;
  return (
    <Card>
      <Heading>Before you decide</Heading>
      {aids.map((aid) => (
        <RemarkText key={aid.key} remark={aid} />
      ))}
      {tests.length > 0 && (
        <Disclosure title="The tests for the exclusion" detail={`${metCount} of ${tests.length} met`}>
          {tests.map(({ key, title, text, passed }) => (
            <Column key={key} gap="xs">
              <Row wrap justify="space-between">
                <Text strong>{title}</Text>
                {passed ? (
                  <Badge tone="positive" icon={Check} label="Met" />
                ) : (
                  <Badge tone="caution" icon={X} label="Not met" />
                )}
              </Row>
              <Text variant="secondary">{text}</Text>
            </Column>
          ))}
        </Disclosure>
      )}
    </Card>
  );
}
