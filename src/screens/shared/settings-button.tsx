import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { IconButton } from '../../ui/button';

export function SettingsButton(): ReactNode {
  const router = useRouter();
  return <IconButton icon={Settings} label="Settings" onPress={() => router.push('/settings')} />;
}
