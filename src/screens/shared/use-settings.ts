import type { Fields } from '../../core/records/fields';
import { settingsOrDefaults, type Settings } from '../../core/records/settings';
import { useAccount, useAccountRecords } from './app-context';

export function useSettings(): Fields<Settings> {
  const settings = useAccountRecords((records) => records.settings);
  return settingsOrDefaults(settings, useAccount().userId);
}
