import { useRouter } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';

import { IconButton } from '../../ui/button';
import { useIsWide } from '../../ui/layout';
import { Page } from '../../ui/page';
import { usePropertyRecords } from '../shared/app-context';
import { PausedRecords } from '../shared/paused-records';
import { SettingsButton } from '../shared/settings-button';
import { WindowTitle } from '../shared/window-title';
import { HiddenWhenUnfocused } from './hidden-when-unfocused';
import { TabBar, TABS } from './tab-bar';

export function PropertyTabs(): ReactNode {
  const router = useRouter();
  const { property } = usePropertyRecords();
  const actions = (
    <>
      <IconButton icon={Pencil} label="Edit property" onPress={() => router.push(`/homes/${property.id}/edit`)} />
      <SettingsButton />
    </>
  );
  return (
    <Page
      width="wide"
      title={property.nickname}
      backLabel="All properties"
      onBack={() => router.dismissTo('/')}
      actions={actions}
    >
      <TabScreens propertyId={property.id} />
    </Page>
  );
}

const TabScreens = memo(function TabScreens({ propertyId }: { propertyId: string }): ReactNode {
  const wide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'top' : 'bottom' }}
      tabBar={({ state, navigation }) => (
        <TabBar
          current={state.routes[state.index]?.name}
          onSelect={(name) => navigation.navigate(name, { propertyId })}
        />
      )}
      screenLayout={({ navigation, route, options, children }) => {
        // The selected tab stays current under another screen, because a back swipe reveals it before it has focus.
        const { routes, index } = navigation.getState();
        return (
          <HiddenWhenUnfocused>
            <WindowTitle title={options.title ?? ''} />
            <PausedRecords isPaused={routes[index]?.key !== route.key}>{children}</PausedRecords>
          </HiddenWhenUnfocused>
        );
      }}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
});
