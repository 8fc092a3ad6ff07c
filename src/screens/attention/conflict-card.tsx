import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { rowDifferences } from '../../core/attention/row-facts';
import type { AttentionItem } from '../../data/account';
import { Button } from '../../ui/button';
import { Card, Column, Row } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { Heading, Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useAccount } from '../shared/app-context';
import { useAction } from '../shared/use-action';
import { AttentionCard } from './attention-card';
import { useSubject } from './use-subject';

const VERSIONS = [
  { version: 'current', heading: 'In use now' },
  { version: 'other', heading: 'The other version' },
] as const;

type ConflictItem = Extract<AttentionItem, { kind: 'conflict' }>;

export function ConflictCard({ item }: { item: ConflictItem }): ReactNode {
  const account = useAccount();
  const colors = useColors();
  const settling = useAction();
  const { title, subtitle, titleOf } = useSubject(item.current);
  const differences = rowDifferences(item.current.row, item.other.row, titleOf);
  return (
    <AttentionCard reason="Changed on two devices" title={title} subtitle={subtitle}>
      <Text>{describeConflict(item, differences.length)}</Text>
      <Row wrap align="stretch">
        {VERSIONS.map(({ version, heading }) => (
          <Card
            key={version}
            role="group"
            aria-label={heading}
            style={[styles.version, { backgroundColor: colors.background }]}
          >
            <Column gap="none">
              <Heading level={3}>{heading}</Heading>
              <Text variant="caption">Saved {format(item[version].row.updatedAt, "MMM d, yyyy 'at' h:mm a")}</Text>
            </Column>
            {differences.map((difference) => (
              <Column key={difference.label} gap="none">
                <Text variant="secondary">{difference.label}</Text>
                <Text>{difference[version]}</Text>
              </Column>
            ))}
            <Button
              label="Keep this one"
              aria-label={`Keep this one: ${heading.toLowerCase()}`}
              onPress={() => settling.run(() => account.settle(item, version))}
              style={styles.keep}
            />
          </Card>
        ))}
      </Row>
      <FailureNotice message={settling.failure} />
    </AttentionCard>
  );
}

function describeConflict({ current, other }: ConflictItem, differenceCount: number): string {
  if (differenceCount === 0) return 'The two versions read the same, so you can keep either.';
  if (current.row.deleted !== other.row.deleted)
    return 'One device deleted this while another changed it. Which is right?';
  return 'It counts only once. Here is what differs. Which version is right?';
}

const styles = StyleSheet.create({
  version: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
  keep: { marginTop: 'auto' },
});
