import type { ReactNode } from 'react';

import { countOf } from '../../core/text';
import type { AttentionItem } from '../../data/account';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Text } from '../../ui/text';
import { DeletedActions } from '../shared/deleted-actions';
import { useAccount, useAccountRecords } from '../shared/app-context';
import { Screen } from '../shared/screen';
import { useGoBack } from '../shared/use-go-back';
import { AttentionCard } from './attention-card';
import { ConflictCard } from './conflict-card';
import { RefusedCard } from './refused-card';

const MOST_SHOWN = 20;

export function AttentionScreen(): ReactNode {
  const items = useAccountRecords((records) => records.needsAttention);
  const goBack = useGoBack();
  return (
    <Screen title="Needs attention">
      {items.slice(0, MOST_SHOWN).map((item) => (
        <ItemCard key={item.id} item={item} />
      ))}
      {items.length > MOST_SHOWN && (
        <Text variant="secondary">{countOf(items.length - MOST_SHOWN, 'other')} will show as you settle these.</Text>
      )}
      {items.length === 0 && (
        <EmptyState
          drawing="done"
          title="Nothing needs your attention"
          message="If a change cannot be synced, or two devices change the same thing, you will be asked here."
        >
          <Button label="Done" onPress={goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

function ItemCard({ item }: { item: AttentionItem }): ReactNode {
  const account = useAccount();
  if (item.kind === 'conflict') return <ConflictCard item={item} />;
  if (item.kind === 'refused') return <RefusedCard item={item} />;
  return (
    <AttentionCard reason="New work in a deleted property" title={item.property.nickname} subtitle="Property">
      <Text>
        One device deleted this property while another made {countOf(item.changeCount, 'change')} in it. Restore it to
        get everything back, that work included.
      </Text>
      <DeletedActions
        item={{ table: 'properties', row: item.property }}
        onLeave={() => account.settle(item, 'discard')}
      />
    </AttentionCard>
  );
}
