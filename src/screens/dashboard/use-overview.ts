import { useState } from 'react';

import { buildOverview, type Overview } from '../../core/dashboard/overview';
import { usePropertyRecords, useToday } from '../shared/app-context';

export function useOverview(): Overview {
  const records = usePropertyRecords();
  const today = useToday();
  const [overview, setOverview] = useState(() => buildOverview(records, today));
  if (overview.records === records && overview.dateLimits.today === today) return overview;
  const updatedOverview = buildOverview(records, today, overview);
  setOverview(updatedOverview);
  return updatedOverview;
}
