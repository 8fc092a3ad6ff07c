import { useIsFocused, useRouter } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/button';
import { useIsWide } from '../../ui/layout';
import { Page } from '../../ui/page';
import { usePropertyRecords } from '../shared/app-context';
import { SettingsButton } from '../shared/settings-button';
import { WindowTitle } from '../shared/window-title';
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
      screenLayout={({ options, children }) => <TabScreen title={options.title ?? ''}>{children}</TabScreen>}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
});

/** In a browser the navigator only stacks the other tabs behind this one, where the keyboard would still reach them. */
function TabScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={useIsFocused() || Platform.OS !== 'web' ? styles.shown : styles.hidden}>
      <WindowTitle title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
