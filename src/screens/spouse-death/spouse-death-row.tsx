import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { TITLE_KINDS } from '../../core/basis/step-up';
import { formatDate } from '../../core/dates';
import { ListRow, RowGroup } from '../../ui/list-row';
import { usePropertyRecords } from '../shared/app-context';

export function SpouseDeathRow(): ReactNode {
  const router = useRouter();
  const { property } = usePropertyRecords();
  const death = property.history.spouseDeath;
  return (
    <RowGroup>
      <ListRow
        title={death ? `Your spouse died on ${formatDate(death.date)}` : 'If a spouse has died'}
        detail={death ? TITLE_KINDS[death.title].hint : 'Your basis may be much higher than what you paid.'}
        onPress={() => router.push(`/homes/${property.id}/spouse`)}
      />
    </RowGroup>
  );
}
