import { useState } from 'react';

import { buildOverview, type Overview } from '../../core/dashboard/overview';
import { usePropertyRecords, useToday } from '../shared/app-context';

export function useOverview(): Overview {
  const records = usePropertyRecords();
  const today = useToday();
  const [previous, setPrevious] = useState(() => buildOverview(records, today));
  if (previous.records === records && previous.dateLimits.today === today) return previous;
  const overview = buildOverview(records, today, previous);
  setPrevious(overview);
  return overview;
}
