import { useState, type ReactNode } from 'react';

import { rowFacts } from '../../core/attention/row-facts';
import type { AttentionItem } from '../../data/account';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/dialog';
import { Disclosure } from '../../ui/disclosure';
import { Column, Row } from '../../ui/layout';
import { FailureNotice, Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAccount } from '../shared/app-context';
import { useAction } from '../shared/use-action';
import { AttentionCard } from './attention-card';
import { useSubject } from './use-subject';

export function RefusedCard({ item }: { item: Extract<AttentionItem, { kind: 'refused' }> }): ReactNode {
  const account = useAccount();
  const settling = useAction();
  const [discarding, setDiscarding] = useState(false);
  const { title, subtitle, titleOf } = useSubject(item.change);

  function settle(choice: 'retry' | 'discard'): void {
    setDiscarding(false);
    void settling.run(() => account.settle(item, choice));
  }

  return (
    <AttentionCard reason="Not accepted by the server" title={title} subtitle={subtitle}>
      <Text>This change is kept on this device, but is not counted. Try again, or retype it and discard this one.</Text>
      <Notice message={item.message} />
      <Disclosure title="What you saved">
        {rowFacts(item.change.row, titleOf).map(({ label, value }) => (
          <Column key={label} gap="none">
            <Text variant="secondary">{label}</Text>
            <Text>{value}</Text>
          </Column>
        ))}
      </Disclosure>
      <Row wrap>
        <Button label="Try again" onPress={() => settle('retry')} />
        <Button kind="text" destructive label="Discard" onPress={() => setDiscarding(true)} />
      </Row>
      <FailureNotice message={settling.failure} />
      {discarding && (
        <ConfirmDialog
          title="Discard this change?"
          message={`“${title}” goes back to how it was when it last synced. If it never synced, it is removed.`}
          confirmLabel="Discard change"
          destructive
          onCancel={() => setDiscarding(false)}
          onConfirm={() => settle('discard')}
        />
      )}
    </AttentionCard>
  );
}
