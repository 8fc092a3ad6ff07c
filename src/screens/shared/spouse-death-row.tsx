import { useRouter } from 'expo-router';
import CircleHelp from 'lucide-react-native/icons/circle-question-mark';
import { useMemo, type ReactNode } from 'react';

import { TITLE_KINDS } from '../../core/basis/step-up';
import { listEntriesStraddlingDeath } from '../../core/basis/straddling-entries';
import { formatDate } from '../../core/dates';
import { ListRow, RowGroup } from '../../ui/list-row';
import { usePropertyRecords } from './app-context';

const MAX_LISTED_ENTRIES = 3;

export function SpouseDeathRow(): ReactNode {
  const router = useRouter();
  const records = usePropertyRecords();
  const { id: propertyId, history } = records.property;
  const death = history.spouseDeath;
  const straddlingEntries = useMemo(() => listEntriesStraddlingDeath(records), [records]);
  return (
    <RowGroup>
      <ListRow
        title={death ? `Your spouse died on ${formatDate(death.date)}` : 'If a spouse has died'}
        detail={death ? TITLE_KINDS[death.title].hint : 'Your basis may be much higher than what you paid.'}
        onPress={() => router.push(`/homes/${propertyId}/spouse`)}
      />
      {straddlingEntries.slice(0, MAX_LISTED_ENTRIES).map(({ table, id, title, date }) => (
        <ListRow
          key={id}
          icon={CircleHelp}
          title={`Was “${title}” before or after that day?`}
          detail={`It is dated only ${formatDate(date)}, so it counts as before.`}
          onPress={() => router.push(`/homes/${propertyId}/${table}/${id}`)}
        />
      ))}
    </RowGroup>
  );
}
